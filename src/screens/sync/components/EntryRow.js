import Badge from '../../../components/Badge';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import { TRANSITION_LABELS } from '../../../domain/labels';
import { TRANSITION_ICONS } from '../../../theme';
import { joinDetails } from '../../../utils/formatText';
import { formatRecentTime } from '../../../utils/formatTime';

const APPEARANCES_BY_TYPE = {
  outcome: { title: 'Outcome', icon: 'clipboard-check-outline' },
  site: { title: 'Site changes', icon: 'home-edit-outline' },
  handoff: { title: 'Handoff', icon: 'handshake-outline' },
  siteDeletion: { title: 'Draft deleted', icon: 'trash-can-outline' },
};

function getAppearance({ type, body }) {
  return type === 'transition'
    ? {
        title: TRANSITION_LABELS[body.action],
        icon: TRANSITION_ICONS[body.action],
      }
    : APPEARANCES_BY_TYPE[type];
}

const EntryRow = ({ entry }) => {
  const { title, icon } = getAppearance(entry);

  return (
    <ListRow
      accessible
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={joinDetails(
        entry.subjectName,
        formatRecentTime(entry.createdAt),
      )}
      trailing={<Badge tone="warning" label="Waiting" />}
    />
  );
};

export default EntryRow;
