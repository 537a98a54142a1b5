import IconLabel from '../../../components/IconLabel';

const WAITING = { icon: 'cloud-upload-outline', color: 'warning' };
const APPEARANCES = {
  rejected: {
    icon: 'alert-circle',
    color: 'danger',
    label: 'Needs your attention',
  },
  unqueued: {
    icon: 'pencil-outline',
    color: 'warning',
    label: 'Edits only on this phone',
  },
  handoffWaiting: { ...WAITING, label: 'Handoff waiting to send' },
  waiting: { ...WAITING, label: 'Waiting to send' },
};

const SyncStateLabel = ({ syncState }) => (
  <IconLabel variant="captionStrong" {...APPEARANCES[syncState]} />
);

export default SyncStateLabel;
