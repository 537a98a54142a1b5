import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme';
import PullToRefresh from './PullToRefresh';

/** A screen's scrolling body. With `request`, pulling down refreshes it. */
const ScrollContent = ({ request, children }) => (
  <ScrollView
    tabIndex={0}
    contentContainerStyle={styles.content}
    refreshControl={request && <PullToRefresh request={request} />}
    keyboardShouldPersistTaps="handled"
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});

export default ScrollContent;
