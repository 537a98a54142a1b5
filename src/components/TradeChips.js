import { ScrollView, StyleSheet } from 'react-native';
import { TRADE_LABELS } from '../domain/labels';
import { PARTNER_TRADES } from '../domain/trades';
import { spacing, TRADE_ICONS } from '../theme';
import Chip from './Chip';

/** `selectedTrade` is null for All. `getCount(trade)` returns a chip's count, and receives null for All. */
const TradeChips = ({ selectedTrade, getCount, onSelect }) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label="Trade"
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={styles.scrollView}
    contentContainerStyle={styles.content}
  >
    {[null, ...PARTNER_TRADES].map(trade => (
      <Chip
        key={trade}
        label={TRADE_LABELS[trade] ?? 'All'}
        icon={TRADE_ICONS[trade]}
        iconColor={trade}
        count={getCount(trade)}
        isSelected={trade === selectedTrade}
        onPress={() => onSelect(trade)}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  // Extends through the screen's margin, so chips scroll from edge to edge.
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

export default TradeChips;
