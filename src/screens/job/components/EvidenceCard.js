import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Badge from '../../../components/Badge';
import Icon from '../../../components/Icon';
import IconLabel from '../../../components/IconLabel';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Text from '../../../components/Text';
import { findDispatchArticle } from '../../../domain/articles';
import {
  EVENT_KIND_DESCRIPTIONS,
  EVENT_KIND_LABELS,
} from '../../../domain/labels';
import { getPercentChange } from '../../../domain/signature';
import { selectArticles } from '../../../store/articles';
import { spacing } from '../../../theme';
import {
  formatInteger,
  formatReading,
  formatWatts,
} from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/formatText';
import { formatRecentTime } from '../../../utils/formatTime';
import SignatureChart from './SignatureChart';

const Reading = ({ label, amps, watts, color }) => (
  <View accessible style={styles.reading}>
    <Text variant="captionStrong" color="textMuted">
      {label}
    </Text>
    <Text variant="reading" color={color} isTabular>
      {formatReading(amps)}
      <Text variant="section" color="textMuted">
        {' A'}
      </Text>
    </Text>
    <Text variant="caption" color="textMuted">
      {formatWatts(watts)}
    </Text>
  </View>
);

const ChangeBadge = ({ signatureEvent }) => {
  const percent = getPercentChange(signatureEvent);
  if (!percent) {
    return null;
  }
  return (
    <Badge
      tone="accent"
      label={`${percent > 0 ? '↑' : '↓'} ${formatInteger(Math.abs(percent))}%`}
    />
  );
};

const EvidenceCard = ({ job }) => {
  const navigation = useNavigation();
  const article = useSelector(state =>
    findDispatchArticle(selectArticles(state) ?? [], job),
  );
  const { signatureEvent } = job;
  const { kind, detectedAt, series } = signatureEvent;

  return (
    <RowGroup>
      <View style={styles.evidence}>
        <View>
          <Text role="heading" aria-level={2} variant="title">
            {EVENT_KIND_LABELS[kind]}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              EVENT_KIND_DESCRIPTIONS[kind],
              `detected ${formatRecentTime(detectedAt)}`,
            )}
          </Text>
        </View>
        <View style={styles.readings}>
          <Reading
            label="Baseline"
            amps={signatureEvent.baselineAmps}
            watts={signatureEvent.baselineWatts}
          />
          <Reading
            label="Current"
            amps={signatureEvent.currentAmps}
            watts={signatureEvent.currentWatts}
            color="accent"
          />
          <ChangeBadge signatureEvent={signatureEvent} />
        </View>
        {series.length > 0 ? (
          <SignatureChart signatureEvent={signatureEvent} />
        ) : (
          <IconLabel
            icon="chart-line-variant"
            label="The monitor sent no 24-hour history."
          />
        )}
      </View>
      {article && (
        <ListRow
          hasChevron
          leading={<Icon name="book-open-variant" size={22} color="primary" />}
          title="What to check first"
          titleColor="primary"
          onPress={() => navigation.navigate('Article', { article })}
        />
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  evidence: { gap: spacing.md, paddingVertical: spacing.card },
  readings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  reading: { flexGrow: 1 },
});

export default EvidenceCard;
