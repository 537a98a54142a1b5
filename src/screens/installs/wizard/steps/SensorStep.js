import { memo } from 'react';
import { countCircuits } from '../../../../domain/circuits';
import CircuitRow from '../../components/CircuitRow';
import { describeSensorProgress } from '../../formatSites';
import CircuitStep from '../components/CircuitStep';
import CompletionMark from '../components/CompletionMark';
import { createSensorEditor } from '../editors';
import { useWizard } from '../WizardContext';

const SensorRow = memo(({ slot, onSelect }) => (
  <CircuitRow
    slot={slot}
    subtitle={slot.sensorId ?? 'No sensor yet'}
    trailing={
      <CompletionMark isComplete={Boolean(slot.sensorId)} action="Add sensor" />
    }
    onSelect={onSelect}
  />
));

const SensorStep = () => {
  const counts = countCircuits(useWizard().draft.panels);

  return (
    <CircuitStep
      progress={counts.sensorCount / Math.max(counts.circuitCount, 1)}
      progressText={describeSensorProgress(counts)}
      Row={SensorRow}
      createEditor={createSensorEditor}
    />
  );
};

export default SensorStep;
