import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState';
import SectionedList from '../../components/SectionedList';
import ConnectionBanner from '../../containers/ConnectionBanner';
import TabScreen from '../../containers/TabScreen';
import { useNextPage } from '../../hooks/useNextPage';
import { useRequest } from '../../hooks/useRequest';
import {
  fetchEarnings,
  fetchMoreEarnings,
  selectEarningsResponse,
} from '../../store/earnings';
import { formatCount, formatMoney } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { formatMonth } from '../../utils/formatTime';
import EarningRow from './components/EarningRow';
import MonthSummary from './components/MonthSummary';

/** A heading's totals come from the server, so they are right while only part of its month is loaded. */
function buildSections({ items, monthlyTotals }) {
  return monthlyTotals.map(({ month, jobCount, totalCents }) => ({
    title: formatMonth(month),
    detail: joinDetails(formatCount(jobCount, 'job'), formatMoney(totalCents)),
    items: items.filter(earning => earning.month === month),
  }));
}

const EarningsScreen = () => {
  const response = useSelector(selectEarningsResponse);
  const earnings = response?.data;
  const request = useRequest(fetchEarnings);
  const paging = useNextPage(earnings, fetchMoreEarnings);
  const sections = useMemo(
    () => earnings && buildSections(earnings),
    [earnings],
  );

  return (
    <TabScreen title="Earnings" subtitle="Work credited to you">
      <SectionedList
        sections={sections}
        request={request}
        paging={paging}
        renderItem={earning => (
          <EarningRow earning={earning} timeZone={earnings.timeZone} />
        )}
        header={
          <>
            <ConnectionBanner
              request={request}
              fetchedAt={response?.fetchedAt}
            />
            {earnings?.items.length > 0 && <MonthSummary earnings={earnings} />}
          </>
        }
        emptyState={
          <EmptyState
            icon="wallet-outline"
            title="No earnings yet"
            detail="Each outcome you submit adds a pending earning here."
          />
        }
      />
    </TabScreen>
  );
};

export default EarningsScreen;
