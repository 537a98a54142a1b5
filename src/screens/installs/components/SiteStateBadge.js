import Badge from '../../../components/Badge';
import { SITE_STATE_LABELS } from '../../../domain/labels';

const TONES_BY_STATE = {
  draft: 'warning',
  mapped: 'primary',
  handed_off: 'success',
};

const SiteStateBadge = ({ state }) => (
  <Badge label={SITE_STATE_LABELS[state]} tone={TONES_BY_STATE[state]} />
);

export default SiteStateBadge;
