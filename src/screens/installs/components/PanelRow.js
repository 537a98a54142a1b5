import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import { TRADE_ICONS } from '../../../theme';
import { describePanel } from '../formatSites';

const PanelRow = ({ panel, ...props }) => (
  <ListRow
    leading={<IconTile icon={TRADE_ICONS.electrical} tone="electrical" />}
    title={panel.name}
    subtitle={describePanel(panel)}
    {...props}
  />
);

export default PanelRow;
