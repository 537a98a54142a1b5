import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Header from '../components/Header';
import Screen from '../components/Screen';
import Touchable from '../components/Touchable';
import { selectUser } from '../store/session';
import { spacing } from '../theme';
import Avatar from './Avatar';

/** A tab's screen: the large header with the button that opens Profile. */
const TabScreen = ({ title, subtitle, hasHeaderExtension, children }) => {
  const navigation = useNavigation();
  const user = useSelector(selectUser);

  const profileButton = (
    <Touchable
      aria-label="Profile"
      hitSlop={spacing.xs}
      onPress={() => navigation.navigate('Profile')}
    >
      <Avatar displayName={user.displayName} photoId={user.photoId} />
    </Touchable>
  );

  return (
    <Screen
      hasTabBar
      hasHeaderExtension={hasHeaderExtension}
      header={
        <Header title={title} subtitle={subtitle} trailing={profileButton} />
      }
    >
      {children}
    </Screen>
  );
};

export default TabScreen;
