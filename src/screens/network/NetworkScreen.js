import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import Badge from '../../components/Badge';
import EmptyState from '../../components/EmptyState';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import SectionedList from '../../components/SectionedList';
import TradeChips from '../../components/TradeChips';
import ConnectionBanner from '../../containers/ConnectionBanner';
import TabScreen from '../../containers/TabScreen';
import { TRADE_LABELS } from '../../domain/labels';
import { COMPANY_TRADES, filterByTrade } from '../../domain/trades';
import { useRequest } from '../../hooks/useRequest';
import { fetchNetwork, selectNetworkResponse } from '../../store/network';
import { selectUser } from '../../store/session';
import { TRADE_ICONS } from '../../theme';
import { formatCount } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';

function buildSections(companies) {
  return COMPANY_TRADES.map(trade => ({
    title: TRADE_LABELS[trade],
    items: filterByTrade(companies, trade),
  }));
}

const CompanyRow = ({ company: { name, trade, activeTechCount }, isOwn }) => (
  <ListRow
    accessible
    leading={<IconTile icon={TRADE_ICONS[trade]} tone={trade} />}
    title={name}
    subtitle={joinDetails(
      TRADE_LABELS[trade],
      formatCount(activeTechCount, 'active technician'),
    )}
    trailing={isOwn && <Badge tone="primary" label="Yours" />}
  />
);

const NetworkScreen = () => {
  const user = useSelector(selectUser);
  const response = useSelector(selectNetworkResponse);
  const companies = response?.data;
  const request = useRequest(fetchNetwork);
  const [trade, setTrade] = useState(null);
  const sections = useMemo(
    () => companies && buildSections(filterByTrade(companies, trade)),
    [companies, trade],
  );

  return (
    <TabScreen
      title="Network"
      subtitle={joinDetails(
        user.sphereName,
        companies && formatCount(companies.length, 'partner'),
      )}
    >
      <SectionedList
        sections={sections}
        request={request}
        renderItem={company => (
          <CompanyRow company={company} isOwn={company.id === user.companyId} />
        )}
        header={
          <>
            <ConnectionBanner
              request={request}
              fetchedAt={response?.fetchedAt}
            />
            {companies && (
              <TradeChips
                selectedTrade={trade}
                getCount={chipTrade =>
                  filterByTrade(companies, chipTrade).length
                }
                onSelect={setTrade}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="account-group-outline"
            title="No partners in this trade"
            detail="Companies appear here when they join your sphere."
          />
        }
      />
    </TabScreen>
  );
};

export default NetworkScreen;
