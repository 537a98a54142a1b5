import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import IconLabel from '../../../components/IconLabel';
import Text from '../../../components/Text';
import { radii, spacing, useColors } from '../../../theme';
import { formatMoney } from '../../../utils/formatNumbers';
import { formatMonth } from '../../../utils/formatTime';
import { EARNING_STATES } from '../earningStates';

const MonthSummary = ({ earnings: { currentMonth, monthlyTotals } }) => {
  const colors = useColors();
  const totals = monthlyTotals.find(({ month }) => month === currentMonth);
  const states = Object.values(EARNING_STATES).map(state => ({
    ...state,
    cents: totals?.[state.totalKey] ?? 0,
  }));
  const earlierUnpaidCents = monthlyTotals
    .filter(({ month }) => month !== currentMonth)
    .reduce(
      (sum, { totalCents, paidCents }) => sum + totalCents - paidCents,
      0,
    );

  return (
    <Card>
      <View>
        <Text
          variant="captionStrong"
          color="textMuted"
        >{`${formatMonth(currentMonth, 'MMMM')} so far`}</Text>
        <Text variant="hero" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(totals?.totalCents ?? 0)}
        </Text>
      </View>
      <View
        aria-hidden
        style={[styles.bar, !totals && { backgroundColor: colors.border }]}
      >
        {states
          .filter(({ cents }) => cents > 0)
          .map(({ label, cents, barColor }) => (
            <View
              key={label}
              style={{ flex: cents, backgroundColor: colors[barColor] }}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {states.map(({ label, cents, barColor }) => (
          <View key={label} accessible style={styles.legendItem}>
            <View style={styles.legendLabel}>
              <View
                style={[styles.dot, { backgroundColor: colors[barColor] }]}
              />
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
            </View>
            <Text variant="section" isTabular>
              {formatMoney(cents)}
            </Text>
          </View>
        ))}
      </View>
      {earlierUnpaidCents > 0 && (
        <>
          <Divider />
          <IconLabel
            icon="clock-outline"
            label={`${formatMoney(earlierUnpaidCents)} from earlier months is not paid yet`}
          />
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  legendItem: { flexGrow: 1 },
  legendLabel: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});

export default MonthSummary;
