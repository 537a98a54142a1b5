import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import PullToRefresh from './PullToRefresh';
import { BottomInset } from './Screen';

/** A screen's scrolling body. With `request`, pulling down refreshes it. */
const ScrollContent = ({ request, children }) => (
  <ScrollView
    tabIndex={0}
    contentContainerStyle={styles.container}
    refreshControl={request && <PullToRefresh request={request} />}
    keyboardShouldPersistTaps="handled"
  >
    <View style={styles.content}>{children}</View>
    <BottomInset />
  </ScrollView>
);

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});

export default ScrollContent;
