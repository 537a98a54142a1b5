import { useNavigation } from '@react-navigation/native';
import Header from './Header';
import LoadingState from './LoadingState';
import Screen from './Screen';
import ScrollContent from './ScrollContent';

/** Replaces a screen whose record is not cached. `request` comes from `useRequest`. */
const LoadingScreen = ({ title, request }) => {
  const navigation = useNavigation();

  return (
    <Screen header={<Header title={title} onBack={navigation.goBack} />}>
      <ScrollContent>
        <LoadingState request={request} hasBody />
      </ScrollContent>
    </Screen>
  );
};

export default LoadingScreen;
