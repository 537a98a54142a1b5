import Icon from '../../../../components/Icon';
import ListRow from '../../../../components/ListRow';
import RowGroup from '../../../../components/RowGroup';
import {
  countCircuits,
  getMappingState,
  listSlots,
} from '../../../../domain/circuits';
import { formatAmps, formatCount } from '../../../../utils/formatNumbers';
import { showErrorToast } from '../../../../utils/toasts';
import { useWizard } from '../WizardContext';

function describeSchedule(panels) {
  const breakerText = formatCount(listSlots(panels).length, 'breaker');
  return panels.length === 1
    ? `${breakerText} on a ${formatAmps(panels[0].mainAmps)} main`
    : `${breakerText} on ${formatCount(panels.length, 'panel')}`;
}

/** Returns one item for each earlier step, in step order. */
function buildItems({ details, panels }) {
  const { circuitCount, sensorCount } = countCircuits(panels);
  const mappedSlots = listSlots(panels).filter(slot => slot.sensorId);
  const equipmentCount = mappedSlots.filter(slot => slot.equipment).length;
  return [
    {
      title: 'Site and map pin',
      subtitle: `${details.address.trim()}, ${details.locality.trim()}`,
      // Step 1 cannot be left while it is invalid.
      isComplete: true,
    },
    {
      title: 'Panel schedule',
      subtitle: describeSchedule(panels),
      isComplete: circuitCount > 0,
    },
    {
      title: 'Sensors',
      subtitle: `${sensorCount} of ${formatCount(circuitCount, 'circuit')}`,
      isComplete: getMappingState(panels) === 'mapped',
    },
    {
      title: 'Equipment',
      subtitle: `${equipmentCount} of ${formatCount(mappedSlots.length, 'mapped circuit')}`,
      isComplete: equipmentCount > 0 && equipmentCount === mappedSlots.length,
    },
  ];
}

const Checklist = () => {
  const { draft, goToStep } = useWizard();

  return (
    <RowGroup>
      {buildItems(draft).map(({ title, subtitle, isComplete }, stepIndex) => (
        <ListRow
          key={title}
          aria-label={`${title}, ${isComplete ? 'complete' : 'incomplete'}, ${subtitle}`}
          hasChevron
          leading={
            <Icon
              name={isComplete ? 'check-circle' : 'alert-circle'}
              color={isComplete ? 'success' : 'danger'}
              size={24}
            />
          }
          title={title}
          subtitle={subtitle}
          onPress={() => goToStep(stepIndex).catch(showErrorToast)}
        />
      ))}
    </RowGroup>
  );
};

export default Checklist;
