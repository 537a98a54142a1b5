import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/Button';
import EmptyState from '../../../../components/EmptyState';
import ProgressBar from '../../../../components/ProgressBar';
import ScrollContent from '../../../../components/ScrollContent';
import Text from '../../../../components/Text';
import {
  countCircuits,
  isCircuit,
  listSlots,
} from '../../../../domain/circuits';
import { STEP_INDEXES } from '../../../../domain/installSteps';
import { spacing } from '../../../../theme';
import CircuitList from '../../components/CircuitList';
import { useWizard } from '../WizardContext';
import StepNotices from './StepNotices';
import StepScreen from './StepScreen';

/** A step that lists the circuits. `countName` is its count in `countCircuits`, and a `Row` opens `createEditor(slot)`. */
const CircuitStep = ({ countName, describeProgress, Row, createEditor }) => {
  const { draft, goToStep, setEditor } = useWizard();
  const counts = countCircuits(draft.panels);
  const progress = counts[countName] / Math.max(counts.circuitCount, 1);
  const openEditor = useCallback(
    slot => setEditor(createEditor(slot)),
    [createEditor, setEditor],
  );

  return (
    <StepScreen>
      <ScrollContent>
        <StepNotices />
        {listSlots(draft.panels).some(isCircuit) ? (
          <View style={styles.progress}>
            <ProgressBar progress={progress} />
            <Text variant="caption" color="textMuted">
              {describeProgress(counts)}
            </Text>
          </View>
        ) : (
          <EmptyState
            icon="label-outline"
            title="No circuits yet"
            detail="Label the breakers you want to monitor, and they appear here."
          >
            <Button
              variant="secondary"
              label="Open panel schedule"
              onPress={() => goToStep(STEP_INDEXES.panel)}
            />
          </EmptyState>
        )}
        <CircuitList panels={draft.panels} Row={Row} onSelect={openEditor} />
      </ScrollContent>
    </StepScreen>
  );
};

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
});

export default CircuitStep;
