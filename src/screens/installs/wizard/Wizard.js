import DiscardSheet from '../../../components/DiscardSheet';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import EquipmentSheet from './sheets/EquipmentSheet';
import PanelSheet from './sheets/PanelSheet';
import SensorSheet from './sheets/SensorSheet';
import SlotSheet from './sheets/SlotSheet';
import EquipmentStep from './steps/EquipmentStep';
import PanelStep from './steps/PanelStep';
import ReviewStep from './steps/ReviewStep';
import SensorStep from './steps/SensorStep';
import SiteStep from './steps/SiteStep';
import { useWizardState } from './useWizardState';
import { WizardContext } from './WizardContext';

const STEPS = [SiteStep, PanelStep, SensorStep, EquipmentStep, ReviewStep];
const SHEETS_BY_EDITOR_TYPE = {
  panel: PanelSheet,
  slot: SlotSheet,
  sensor: SensorSheet,
  equipment: EquipmentSheet,
};

const Wizard = ({ draft }) => {
  const wizard = useWizardState(draft);
  const { confirmation } = useLeaveGuard(wizard.saveError !== null);
  const Step = STEPS[wizard.stepIndex];
  const OpenSheet = SHEETS_BY_EDITOR_TYPE[wizard.editor?.type];

  return (
    <WizardContext value={wizard}>
      <Step />
      {OpenSheet && <OpenSheet />}
      {confirmation && <DiscardSheet {...confirmation} />}
    </WizardContext>
  );
};

export default Wizard;
