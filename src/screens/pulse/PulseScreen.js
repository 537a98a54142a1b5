import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState';
import HeaderExtension from '../../components/HeaderExtension';
import IconButton from '../../components/IconButton';
import SectionedList from '../../components/SectionedList';
import SegmentedControl from '../../components/SegmentedControl';
import Text from '../../components/Text';
import ConnectionBanner from '../../containers/ConnectionBanner';
import TabScreen from '../../containers/TabScreen';
import { useNextPage } from '../../hooks/useNextPage';
import { useRequest } from '../../hooks/useRequest';
import {
  fetchMorePastJobs,
  fetchPulse,
  PULSE_WINDOWS,
  selectPastJobs,
  selectPulseResponse,
} from '../../store/pulse';
import { spacing } from '../../theme';
import FormulaSheet from './components/FormulaSheet';
import PastJobRow from './components/PastJobRow';
import PulseFigures from './components/PulseFigures';

const WINDOW_OPTIONS = PULSE_WINDOWS.map(days => ({
  value: days,
  label: `${days} days`,
}));

const renderPastJob = job => <PastJobRow job={job} />;

const PulseScreen = () => {
  const [windowDays, setWindowDays] = useState(PULSE_WINDOWS[0]);
  const [isFormulaSheetOpen, setIsFormulaSheetOpen] = useState(false);
  const response = useSelector(state => selectPulseResponse(state, windowDays));
  const pastJobs = useSelector(state => selectPastJobs(state, windowDays));
  const request = useRequest(fetchPulse);
  const paging = useNextPage(pastJobs, () => fetchMorePastJobs(windowDays));
  const sections = useMemo(
    () => pastJobs && [{ title: 'Past jobs', items: pastJobs.items }],
    [pastJobs],
  );

  const pulse = response?.data;
  const hasJobs =
    pulse !== undefined &&
    pulse.acceptedCount + pulse.declinedCount + pulse.expiredCount > 0;

  const header = (
    <>
      <HeaderExtension>
        <View style={styles.controls}>
          <SegmentedControl
            label="Period"
            surface="header"
            options={WINDOW_OPTIONS}
            value={windowDays}
            onChange={setWindowDays}
            style={styles.windowControl}
          />
          <IconButton
            icon="information-outline"
            label="How Pulse works"
            color="onHeader"
            onPress={() => setIsFormulaSheetOpen(true)}
          />
        </View>
        {hasJobs && <PulseFigures pulse={pulse} />}
        {hasJobs && pulse.acceptanceRate === null && (
          <Text variant="caption" color="onHeaderMuted">
            Your figures appear once this period has 3 jobs.
          </Text>
        )}
      </HeaderExtension>
      <ConnectionBanner request={request} fetchedAt={response?.fetchedAt} />
    </>
  );

  return (
    <TabScreen hasHeaderExtension title="Pulse" subtitle="Your response record">
      <SectionedList
        sections={sections}
        request={request}
        paging={paging}
        header={header}
        renderItem={renderPastJob}
        emptyState={
          <EmptyState
            title="Complete a job to see your record"
            detail="Your response times and rates build up here as you work."
          />
        }
      />
      {isFormulaSheetOpen && (
        <FormulaSheet onClose={() => setIsFormulaSheetOpen(false)} />
      )}
    </TabScreen>
  );
};

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  windowControl: { flex: 1 },
});

export default PulseScreen;
