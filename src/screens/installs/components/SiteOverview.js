import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import SiteCard from '../../../containers/SiteCard';
import { formatCount } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/formatText';
import { formatShortDate } from '../../../utils/formatTime';
import { describeEquipment } from '../formatSites';
import CircuitList from './CircuitList';
import CircuitRow from './CircuitRow';
import CircuitSheet from './CircuitSheet';
import PanelRow from './PanelRow';

function describeRevisions({ revisionCount, updatedAt }) {
  return revisionCount === 0
    ? 'None since handoff'
    : joinDetails(
        formatCount(revisionCount, 'revision'),
        `latest ${formatShortDate(updatedAt)}`,
      );
}

const MappedCircuitRow = props => {
  const { sensorId, equipment } = props.slot;

  return (
    <CircuitRow
      hasPhoto
      hasChevron
      subtitle={equipment ? describeEquipment(props.slot) : sensorId}
      {...props}
    />
  );
};

const SiteOverview = ({ siteId, site }) => {
  const navigation = useNavigation();
  const [viewedSlot, setViewedSlot] = useState(null);

  return (
    <>
      <SiteCard site={site} />
      <RowGroup>
        {site.panels.map(panel => (
          <PanelRow key={panel.id} accessible panel={panel} />
        ))}
        <ListRow
          hasChevron
          leading={<IconTile icon="history" />}
          title="Revisions"
          subtitle={describeRevisions(site)}
          onPress={() => navigation.navigate('Revisions', { siteId })}
        />
      </RowGroup>
      {site.panels.length === 1 && <SectionHeader title="Circuits" />}
      <CircuitList
        panels={site.panels}
        Row={MappedCircuitRow}
        onSelect={setViewedSlot}
      />
      {viewedSlot && (
        <CircuitSheet slot={viewedSlot} onClose={() => setViewedSlot(null)} />
      )}
    </>
  );
};

export default SiteOverview;
