import { memo } from 'react';
import CircuitRow from '../../components/CircuitRow';
import { describeSensorProgress } from '../../formatSites';
import CircuitStep from '../components/CircuitStep';
import CompletionMark from '../components/CompletionMark';
import { createSensorEditor } from '../editors';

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

const SensorStep = () => (
  <CircuitStep
    countName="sensorCount"
    describeProgress={describeSensorProgress}
    Row={SensorRow}
    createEditor={createSensorEditor}
  />
);

export default SensorStep;
