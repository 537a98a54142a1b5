import { StyleSheet } from 'react-native';
import FormField from '../../../../components/form/FormField';
import Notice from '../../../../components/Notice';
import RowGroup from '../../../../components/RowGroup';
import {
  findSlotPanel,
  isMissingSensor,
  listIncompleteSlots,
} from '../../../../domain/circuits';
import { spacing } from '../../../../theme';
import { formatCount } from '../../../../utils/formatNumbers';
import { joinDetails } from '../../../../utils/formatText';
import CircuitRow from '../../components/CircuitRow';
import { createEquipmentEditor, createSensorEditor } from '../editors';
import { useWizard } from '../WizardContext';
import CompletionMark from './CompletionMark';

const SENSOR_PROBLEM = {
  text: 'has no sensor',
  action: 'Add sensor',
  createEditor: createSensorEditor,
};
const EQUIPMENT_PROBLEM = {
  text: 'has no equipment type',
  action: 'Add type',
  createEditor: createEquipmentEditor,
};

function describeProblems(panels) {
  const { length } = listIncompleteSlots(panels);
  return length === 0
    ? 'Label at least one breaker and give it a sensor'
    : `${formatCount(length, 'circuit')} ${length === 1 ? 'needs' : 'need'} attention`;
}

/** Lists each circuit that blocks the handoff. Its row opens the sheet that fixes it. */
const HandoffProblems = ({ title }) => {
  const { draft, setEditor } = useWizard();
  const { panels } = draft;
  const slots = listIncompleteSlots(panels);

  const renderRow = slot => {
    const problem = isMissingSensor(slot) ? SENSOR_PROBLEM : EQUIPMENT_PROBLEM;
    return (
      <CircuitRow
        key={slot.id}
        slot={slot}
        tone="danger"
        subtitle={joinDetails(
          panels.length > 1 && findSlotPanel(panels, slot.id).name,
          `Slot ${slot.slotNumber} ${problem.text}`,
        )}
        trailing={<CompletionMark action={problem.action} />}
        onSelect={() => setEditor(problem.createEditor(slot))}
      />
    );
  };

  return (
    <FormField name="circuits" style={styles.field}>
      <Notice
        tone="danger"
        icon="alert-circle"
        title={title}
        detail={describeProblems(panels)}
      />
      {slots.length > 0 && <RowGroup>{slots.map(renderRow)}</RowGroup>}
    </FormField>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});

export default HandoffProblems;
