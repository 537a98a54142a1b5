import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import Icon from './Icon';
import Text from './Text';

/** Replaces the picture in a MediaModal. */
const MediaMessage = ({ icon, title, detail }) => (
  <View style={styles.container}>
    <Icon name={icon} size={48} color="onHeaderMuted" />
    <Text variant="title" color="onMedia" style={styles.text}>
      {title}
    </Text>
    <Text color="onHeaderMuted" style={styles.text}>
      {detail}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  text: { textAlign: 'center' },
});

export default MediaMessage;
