import { memo } from 'react';
import CircuitRow from '../../components/CircuitRow';
import {
  describeEquipment,
  describeEquipmentProgress,
} from '../../formatSites';
import CircuitStep from '../components/CircuitStep';
import CompletionMark from '../components/CompletionMark';
import { createEquipmentEditor } from '../editors';

const EquipmentRow = memo(props => {
  const { equipment } = props.slot;

  return (
    <CircuitRow
      hasPhoto
      subtitle={equipment ? describeEquipment(props.slot) : 'No equipment yet'}
      trailing={<CompletionMark isComplete={Boolean(equipment)} action="Add" />}
      {...props}
    />
  );
});

const EquipmentStep = () => (
  <CircuitStep
    countName="equipmentCount"
    describeProgress={describeEquipmentProgress}
    Row={EquipmentRow}
    createEditor={createEquipmentEditor}
  />
);

export default EquipmentStep;
