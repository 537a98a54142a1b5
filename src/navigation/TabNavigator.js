import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import EarningsScreen from '../screens/earnings/EarningsScreen';
import InstallsScreen from '../screens/installs/InstallsScreen';
import NetworkScreen from '../screens/network/NetworkScreen';
import PulseScreen from '../screens/pulse/PulseScreen';
import QueueScreen from '../screens/queue/QueueScreen';
import { selectIsTechnician } from '../store/session';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const TabNavigator = () => {
  const isTechnician = useSelector(selectIsTechnician);

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Queue" component={QueueScreen} />
      {isTechnician && <Tab.Screen name="Pulse" component={PulseScreen} />}
      {isTechnician && (
        <Tab.Screen name="Earnings" component={EarningsScreen} />
      )}
      {!isTechnician && (
        <Tab.Screen name="Installs" component={InstallsScreen} />
      )}
      <Tab.Screen name="Network" component={NetworkScreen} />
    </Tab.Navigator>
  );
};

export default TabNavigator;
