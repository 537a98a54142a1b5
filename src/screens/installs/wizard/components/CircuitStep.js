import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/Button';
import EmptyState from '../../../../components/EmptyState';
import ProgressBar from '../../../../components/ProgressBar';
import ScrollContent from '../../../../components/ScrollContent';
import Text from '../../../../components/Text';
import { isCircuit, listSlots } from '../../../../domain/circuits';
import { STEP_INDEXES } from '../../../../domain/installSteps';
import { spacing } from '../../../../theme';
import CircuitList from '../../components/CircuitList';
import { useWizard } from '../WizardContext';
import StepNotices from './StepNotices';
import StepScreen from './StepScreen';

/** A step that lists the circuits. Pressing a `Row` opens `createEditor(slot)`. */
const CircuitStep = ({ progress, progressText, Row, createEditor }) => {
  const { draft, goToStep, setEditor } = useWizard();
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
              {progressText}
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
