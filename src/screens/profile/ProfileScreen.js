import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Header from '../../components/Header';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import ConnectionBanner from '../../containers/ConnectionBanner';
import { usePlatform } from '../../hooks/usePlatform';
import { useRequest } from '../../hooks/useRequest';
import { selectUnsentCount } from '../../store/outbox';
import { fetchProfile } from '../../store/profile';
import { selectRejectionCount } from '../../store/rejections';
import { selectUser } from '../../store/session';
import { MAX_CHROME_FONT_SCALE, sizes } from '../../theme';
import AlertsRow from './components/AlertsRow';
import ProfileSummary from './components/ProfileSummary';
import SignOutSheet from './components/SignOutSheet';

function selectSyncSummary(state) {
  if (selectRejectionCount(state) > 0) {
    return 'Needs attention';
  }
  const unsentCount = selectUnsentCount(state);
  return unsentCount > 0 ? `${unsentCount} waiting` : 'Up to date';
}

const MenuRow = ({ icon, ...props }) => (
  <ListRow
    leading={<Icon name={icon} size={22} color={props.titleColor} />}
    {...props}
  />
);

const ProfileScreen = ({ navigation }) => {
  const { config } = usePlatform();
  const user = useSelector(selectUser);
  const syncSummary = useSelector(selectSyncSummary);
  const request = useRequest(fetchProfile);
  const [isSigningOut, setIsSigningOut] = useState(false);

  const editButton = (
    <Touchable
      onPress={() => navigation.navigate('EditProfile')}
      style={styles.editButton}
    >
      <Text
        variant="button"
        color="onHeader"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        Edit
      </Text>
    </Touchable>
  );

  return (
    <Screen
      hasHeaderExtension
      header={
        <Header
          title="Profile"
          trailing={editButton}
          onBack={navigation.goBack}
        />
      }
    >
      <ScrollContent request={request}>
        <ProfileSummary user={user} />
        <ConnectionBanner />
        <RowGroup>
          <MenuRow
            icon="phone-outline"
            title={user.phone ?? 'Not added'}
            subtitle="Phone"
          />
          <MenuRow icon="email-outline" title={user.email} subtitle="E-mail" />
        </RowGroup>
        <RowGroup>
          {user.role === 'technician' && <AlertsRow />}
          <MenuRow
            hasChevron
            icon="book-open-variant"
            title="Training"
            onPress={() => navigation.navigate('Training')}
          />
          <MenuRow
            hasChevron
            icon="cloud-sync-outline"
            title="Sync status"
            trailing={
              <Text
                variant="caption"
                color="textMuted"
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {syncSummary}
              </Text>
            }
            onPress={() => navigation.navigate('SyncStatus')}
          />
        </RowGroup>
        <RowGroup>
          <MenuRow
            icon="logout"
            title="Sign out"
            titleColor="danger"
            onPress={() => setIsSigningOut(true)}
          />
        </RowGroup>
        <Text
          variant="caption"
          color="textMuted"
          style={styles.version}
        >{`Inrush ${config.appVersion}`}</Text>
      </ScrollContent>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  editButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  version: { textAlign: 'center' },
});

export default ProfileScreen;
