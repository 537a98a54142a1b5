import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { getMappingState } from '../../../../domain/circuits';
import { hasUnqueuedEdits } from '../../../../domain/sites';
import { discardSiteEdits } from '../../../../store/siteActions';
import DeleteDraftSheet from '../../components/DeleteDraftSheet';
import { useWizard } from '../WizardContext';
import RemoveButton from './RemoveButton';

/** "Delete draft" for a draft site, and "Discard edits" for a revision that is not saved yet. */
const DiscardButton = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { draft, records, isRevision } = useWizard();

  const discardEdits = async () => {
    await dispatch(discardSiteEdits(draft.id));
    navigation.goBack();
  };

  if (isRevision) {
    return (
      hasUnqueuedEdits(records) && (
        <RemoveButton
          label="Discard edits"
          title="Discard your edits?"
          detail="The site stays as it was last saved."
          confirmLabel="Discard"
          onConfirm={discardEdits}
        />
      )
    );
  }
  const isStored = Boolean(records.draft ?? records.site);
  if (!isStored || getMappingState(draft.panels) !== 'draft') {
    return null;
  }
  return (
    <RemoveButton
      label="Delete draft"
      Confirmation={DeleteDraftSheet}
      site={{ id: draft.id, address: draft.details.address }}
      onDeleted={navigation.goBack}
    />
  );
};

export default DiscardButton;
