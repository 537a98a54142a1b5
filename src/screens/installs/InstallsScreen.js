import { useSelector } from 'react-redux';
import TabScreen from '../../containers/TabScreen';
import { selectUser } from '../../store/session';

const InstallsScreen = () => {
  const user = useSelector(selectUser);

  return <TabScreen title="Installs" subtitle={user.companyName} />;
};

export default InstallsScreen;
