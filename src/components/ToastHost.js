import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { makeStyles, spacing, useColors } from '../theme';
import Card from './Card';
import IconTile from './IconTile';
import ListRow from './ListRow';

const ToastCard = ({ title, detail, icon, tone }) => {
  const styles = useStyles();
  const colors = useColors();

  return (
    <View style={styles.container}>
      <Card padding="rows" style={[styles.card, { borderColor: colors[tone] }]}>
        <ListRow
          leading={<IconTile icon={icon} tone={tone} size={40} />}
          title={title}
          subtitle={detail}
        />
      </Card>
    </View>
  );
};

const TOAST_CONFIG = {
  message: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
};

// Clears the header, so that a toast never covers the back button.
const HEADER_HEIGHT = 76;

const ToastHost = () => {
  const insets = useSafeAreaInsets();

  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      topOffset={insets.top + HEADER_HEIGHT}
    />
  );
};

const useStyles = makeStyles(({ colors }) => ({
  container: { width: '100%', paddingHorizontal: spacing.sm },
  card: { boxShadow: `0 6px 20px ${colors.shadow}` },
}));

export default ToastHost;
