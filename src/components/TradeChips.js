import { TRADE_LABELS } from '../domain/labels';
import { PARTNER_TRADES } from '../domain/trades';
import { TRADE_ICONS } from '../theme';
import Chip from './Chip';
import ChipRow from './ChipRow';

/** `selectedTrade` is null for All. `getCount(trade)` returns a chip's count, and receives null for All. */
const TradeChips = ({ selectedTrade, getCount, onSelect }) => (
  <ChipRow label="Trade">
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
  </ChipRow>
);

export default TradeChips;
