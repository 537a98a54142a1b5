import { useEffect, useState } from 'react';
import uuid from 'react-native-uuid';
import { useDispatch, useSelector } from 'react-redux';
import LoadingScreen from '../../components/LoadingScreen';
import { createEmptyDraft } from '../../domain/siteDrafts';
import { useRequest } from '../../hooks/useRequest';
import { queueSiteSave } from '../../store/siteActions';
import { refreshSite, selectSiteDraft } from '../../store/sites';
import { showErrorToast } from '../../utils/toasts';
import Wizard from './wizard/Wizard';

/** The empty draft is stored by its first edit, so an untouched install creates no record. */
const NewInstall = ({ siteId, draft }) => {
  const [emptyDraft] = useState(() => createEmptyDraft(siteId, uuid.v4()));

  return <Wizard draft={draft ?? emptyDraft} />;
};

const ExistingInstall = ({ siteId, draft }) => {
  const request = useRequest(refreshSite, siteId);

  return draft ? (
    <Wizard draft={draft} />
  ) : (
    <LoadingScreen title="Site" request={request} />
  );
};

const InstallWizardScreen = ({ navigation, route }) => {
  const { siteId, isNew } = route.params;
  const dispatch = useDispatch();
  const draft = useSelector(state => selectSiteDraft(state, siteId));
  const Install = isNew ? NewInstall : ExistingInstall;

  // Closing the wizard, by any button or gesture, also leaves a step.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        dispatch(queueSiteSave(siteId)).catch(showErrorToast);
      }),
    [dispatch, navigation, siteId],
  );

  // The key resets the forms when a colleague's version replaces the draft.
  return (
    <Install key={draft?.sourceVersion ?? 0} siteId={siteId} draft={draft} />
  );
};

export default InstallWizardScreen;
