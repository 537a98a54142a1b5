import { RefreshControl, StyleSheet } from 'react-native';
import { useColors } from '../theme';

/** `request` comes from `useRequest`. ScrollView passes its content through the remaining props. */
const PullToRefresh = ({ request, ...props }) => {
  const colors = useColors();

  return (
    <RefreshControl
      refreshing={request.isRefreshing}
      onRefresh={request.refresh}
      tintColor={colors.inputBorder}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      style={styles.control}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  // iOS draws the spinner behind the content, where HeaderExtension would cover it.
  control: { zIndex: 1 },
});

export default PullToRefresh;
