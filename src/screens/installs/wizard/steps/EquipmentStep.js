import { memo } from 'react';
import { countCircuits } from '../../../../domain/circuits';
import CircuitRow from '../../components/CircuitRow';
import {
  describeEquipment,
  describeEquipmentProgress,
} from '../../formatSites';
import CircuitStep from '../components/CircuitStep';
import CompletionMark from '../components/CompletionMark';
import { createEquipmentEditor } from '../editors';
import { useWizard } from '../WizardContext';

const EquipmentRow = memo(props => {
  const { equipment } = props.slot;

  return (
    <CircuitRow
      hasPhoto
      subtitle={equipment ? describeEquipment(equipment) : 'No equipment yet'}
      trailing={<CompletionMark isComplete={Boolean(equipment)} action="Add" />}
      {...props}
    />
  );
});

const EquipmentStep = () => {
  const counts = countCircuits(useWizard().draft.panels);

  return (
    <CircuitStep
      progress={counts.equipmentCount / Math.max(counts.circuitCount, 1)}
      progressText={describeEquipmentProgress(counts)}
      Row={EquipmentRow}
      createEditor={createEquipmentEditor}
    />
  );
};

export default EquipmentStep;
