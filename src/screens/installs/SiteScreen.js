import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import Header from '../../components/Header';
import LoadingScreen from '../../components/LoadingScreen';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {
  applySiteEntries,
  hasUnqueuedEdits,
  isSiteHandedOff,
} from '../../domain/sites';
import { useRequest } from '../../hooks/useRequest';
import { refreshSite, selectSiteRecords } from '../../store/sites';
import { joinDetails } from '../../utils/formatText';
import RejectionNotice from './components/RejectionNotice';
import SiteOverview from './components/SiteOverview';
import SiteStatusNotice from './components/SiteStatusNotice';

const SiteScreen = ({ navigation, route }) => {
  const { siteId } = route.params;
  const records = useSelector(state => selectSiteRecords(state, siteId));
  const request = useRequest(refreshSite, siteId);
  const site = applySiteEntries(records);
  const isFocused = useIsFocused();
  const isHandoffRefused =
    Boolean(records.rejection) && !isSiteHandedOff(records);

  // The site is still in progress, and the wizard names the cause.
  useEffect(() => {
    if (isHandoffRefused && isFocused) {
      navigation.replace('Install', { siteId });
    }
  }, [isFocused, isHandoffRefused, navigation, siteId]);

  if (!site) {
    return <LoadingScreen title="Site" request={request} />;
  }
  return (
    <Screen
      header={
        <Header
          title={site.address}
          subtitle={joinDetails(site.locality, site.customerFirstName)}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          icon="pencil-outline"
          label={hasUnqueuedEdits(records) ? 'Continue editing' : 'Edit'}
          onPress={() => navigation.navigate('Install', { siteId })}
        />
      }
    >
      <ScrollContent request={request}>
        <RejectionNotice siteId={siteId}>
          <SiteStatusNotice records={records} request={request} />
        </RejectionNotice>
        <SiteOverview siteId={siteId} site={site} />
      </ScrollContent>
    </Screen>
  );
};

export default SiteScreen;
