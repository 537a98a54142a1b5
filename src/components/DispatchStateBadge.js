import { DISPATCH_STATE_LABELS } from '../domain/labels';
import Badge from './Badge';

const TONES_BY_STATE = {
  accepted: 'primary',
  en_route: 'primary',
  on_site: 'success',
  completed: 'success',
  cancelled: 'danger',
};

const DispatchStateBadge = ({ state }) => (
  <Badge label={DISPATCH_STATE_LABELS[state]} tone={TONES_BY_STATE[state]} />
);

export default DispatchStateBadge;
