import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import IconLabel from '../../../components/IconLabel';
import IconTile from '../../../components/IconTile';
import Text from '../../../components/Text';
import JobBadge from '../../../containers/JobBadge';
import { EVENT_KIND_LABELS, TRADE_LABELS } from '../../../domain/labels';
import { useClockValue } from '../../../hooks/useClockValue';
import { useDistance } from '../../../hooks/useDistance';
import { selectHasOutcomeDraft } from '../../../store/jobActions';
import { selectHasUnsentChanges } from '../../../store/outbox';
import { selectUser } from '../../../store/session';
import { spacing, TRADE_ICONS } from '../../../theme';
import { formatAmps, formatShortMoney } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/formatText';
import { formatAge } from '../../../utils/formatTime';
import Sparkline from './Sparkline';

const SPARKLINE_WIDTH_RATIO = 0.38;

const Age = ({ time }) => {
  const age = useClockValue(now => formatAge(time, now));

  return <IconLabel icon="clock-outline" label={age} />;
};

const Distance = ({ site }) => {
  const distance = useDistance(site);
  return distance && <IconLabel icon="map-marker-outline" label={distance} />;
};

const FooterNote = ({ job }) => {
  const hasUnsentChanges = useSelector(state =>
    selectHasUnsentChanges(state, job.id),
  );
  const hasDraft = useSelector(state => selectHasOutcomeDraft(state, job.id));

  if (hasUnsentChanges) {
    return (
      <IconLabel
        icon="cloud-upload-outline"
        label="Not sent yet"
        color="warning"
        variant="captionStrong"
      />
    );
  }
  if (hasDraft) {
    return (
      <IconLabel
        icon="pencil-outline"
        label="Draft saved"
        color="primary"
        variant="captionStrong"
      />
    );
  }
  if (job.state === 'offered' && job.payoutCents !== null) {
    return (
      <Text variant="captionStrong">{`Pays ${formatShortMoney(job.payoutCents)}`}</Text>
    );
  }
  return null;
};

const DispatchCard = ({ job }) => {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const isOwnJob = useSelector(
    state => selectUser(state)?.id === job.technicianId,
  );
  const { kind, baselineAmps, currentAmps } = job.signatureEvent;

  return (
    <Card
      onPress={() => navigation.navigate('Job', { dispatchId: job.id })}
      style={styles.card}
    >
      <View style={styles.row}>
        <IconTile icon={TRADE_ICONS[job.trade]} tone={job.trade} />
        <View style={styles.fill}>
          <View style={styles.titleRow}>
            <Text variant="title" style={styles.title}>
              {job.slot.label}
            </Text>
            <JobBadge job={job} />
          </View>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              TRADE_LABELS[job.trade],
              job.site.locality,
              isOwnJob && job.site.address,
            )}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <View style={styles.fill}>
          <Text variant="bodyStrong">{EVENT_KIND_LABELS[kind]}</Text>
          <Text variant="caption" color="textMuted">
            {`${formatAmps(baselineAmps)} → ${formatAmps(currentAmps)}`}
          </Text>
        </View>
        <Sparkline
          signatureEvent={job.signatureEvent}
          width={width * SPARKLINE_WIDTH_RATIO}
        />
      </View>
      <Divider />
      <View style={styles.footer}>
        <Age time={job.offeredAt} />
        <Distance site={job.site} />
        <View style={styles.footerNote}>
          <FooterNote job={job} />
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
    marginBottom: 2,
  },
  title: { flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  footerNote: { marginLeft: 'auto' },
});

export default memo(DispatchCard);
