import { useNavigation } from '@react-navigation/native';
import Header from '../../../components/Header';
import LoadingState from '../../../components/LoadingState';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';

/** Stands in for a screen whose site is not cached. */
const SiteLoadingScreen = ({ request }) => (
  <Screen header={<Header title="Site" onBack={useNavigation().goBack} />}>
    <ScrollContent>
      <LoadingState request={request} hasBody />
    </ScrollContent>
  </Screen>
);

export default SiteLoadingScreen;
