import { useCallback } from 'react';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import Chip from '../../../../components/Chip';
import ChipRow from '../../../../components/ChipRow';
import Icon from '../../../../components/Icon';
import IconLabel from '../../../../components/IconLabel';
import ScrollContent from '../../../../components/ScrollContent';
import { MAX_PANEL_COUNT } from '../../../../domain/panelForms';
import PanelRow from '../../components/PanelRow';
import { describePanel } from '../../formatSites';
import PanelDiagram from '../components/PanelDiagram';
import StepNotices from '../components/StepNotices';
import StepScreen from '../components/StepScreen';
import { createPanelEditor, createSlotEditor } from '../editors';
import { useWizard } from '../WizardContext';

const PanelSchedule = ({ panel }) => {
  const { setEditor } = useWizard();
  const openSlotEditor = useCallback(
    (slotNumber, slot) =>
      setEditor(createSlotEditor(panel.id, slotNumber, slot)),
    [panel.id, setEditor],
  );

  return (
    <>
      <Card padding="rows">
        <PanelRow
          panel={panel}
          aria-label={`Edit ${panel.name}, ${describePanel(panel)}`}
          trailing={<Icon name="pencil-outline" size={24} color="primary" />}
          onPress={() => setEditor(createPanelEditor(panel))}
        />
      </Card>
      {panel.slots.length === 0 && (
        <IconLabel icon="gesture-tap" label="Tap a slot to add its breaker." />
      )}
      <PanelDiagram slots={panel.slots} onSelect={openSlotEditor} />
    </>
  );
};

const PanelStep = () => {
  const { draft, panel, setEditor, setPanelId } = useWizard();

  return (
    <StepScreen>
      {/* The key scrolls to the top of another panel. */}
      <ScrollContent key={panel?.id}>
        <StepNotices />
        {draft.panels.length > 1 && (
          <ChipRow label="Panel">
            {draft.panels.map(({ id, name, slots }) => (
              <Chip
                key={id}
                label={name}
                count={slots.length}
                isSelected={id === panel.id}
                onPress={() => setPanelId(id)}
              />
            ))}
          </ChipRow>
        )}
        {panel && <PanelSchedule panel={panel} />}
        {draft.panels.length < MAX_PANEL_COUNT && (
          <Button
            variant="secondary"
            icon="plus"
            label="Add a panel"
            onPress={() => setEditor(createPanelEditor())}
          />
        )}
      </ScrollContent>
    </StepScreen>
  );
};

export default PanelStep;
