import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, spacing } from '../theme';
import Header from './Header';
import { useGuardTapsOnUnmount } from './TapGuard';

/** The black full-screen frame of the camera, the scanner and the photo viewer. Open while mounted. */
const MediaModal = ({
  title,
  subtitle,
  trailing,
  footer,
  onClose,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useGuardTapsOnUnmount();

  return (
    <Modal
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        style={[
          styles.screen,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <Header
          title={title}
          subtitle={subtitle}
          trailing={trailing}
          onClose={onClose}
        />
        <View style={styles.content}>{children}</View>
        <View style={styles.footer}>{footer}</View>
      </GestureHandlerRootView>
    </Modal>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.media },
  content: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  footer: { minHeight: 108, justifyContent: 'center', padding: spacing.lg },
}));

export default MediaModal;
