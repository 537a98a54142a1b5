import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/Badge';
import ListRow from '../../../components/ListRow';
import Text from '../../../components/Text';
import { formatMoney } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/formatText';
import { formatShortDateInZone } from '../../../utils/formatTime';
import { EARNING_STATES } from '../earningStates';

/** The date is in the sphere's `timeZone`, so that it always falls in the month above it. */
const EarningRow = ({ earning, timeZone }) => {
  const navigation = useNavigation();
  const { label, tone } = EARNING_STATES[earning.state];

  return (
    <ListRow
      title={earning.circuitLabel}
      subtitle={joinDetails(
        formatShortDateInZone(earning.earnedAt, timeZone),
        earning.locality,
      )}
      trailing={
        <View style={styles.amount}>
          <Text variant="section" isTabular>
            {formatMoney(earning.amountCents)}
          </Text>
          <Badge label={label} tone={tone} />
        </View>
      }
      onPress={() =>
        navigation.navigate('Job', { dispatchId: earning.dispatchId })
      }
    />
  );
};

const styles = StyleSheet.create({
  amount: { alignItems: 'flex-end', gap: 2 },
});

export default EarningRow;
