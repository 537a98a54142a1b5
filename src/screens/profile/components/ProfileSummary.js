import { StyleSheet, View } from 'react-native';
import HeaderExtension from '../../../components/HeaderExtension';
import Text from '../../../components/Text';
import Avatar from '../../../containers/Avatar';
import { TRADE_LABELS } from '../../../domain/labels';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/formatText';

const MAX_DISPLAY_SIZE_LENGTH = 24;

const ProfileSummary = ({ user }) => (
  <HeaderExtension>
    <View style={styles.row}>
      <Avatar isLarge displayName={user.displayName} photoId={user.photoId} />
      <View style={styles.text}>
        <Text
          variant={
            user.displayName.length > MAX_DISPLAY_SIZE_LENGTH
              ? 'title'
              : 'display'
          }
          color="onHeader"
        >
          {user.displayName}
        </Text>
        <Text variant="caption" color="onHeaderMuted">
          {joinDetails(
            user.trade
              ? `${TRADE_LABELS[user.trade]} technician`
              : 'Hub electrician',
            user.companyName,
          )}
        </Text>
      </View>
    </View>
  </HeaderExtension>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.xs,
  },
  text: { flex: 1 },
});

export default ProfileSummary;
