import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import SectionedList from '../../components/SectionedList';
import TradeChips from '../../components/TradeChips';
import ConnectionBanner from '../../containers/ConnectionBanner';
import TabScreen from '../../containers/TabScreen';
import { TRADE_LABELS } from '../../domain/labels';
import { filterByTrade } from '../../domain/trades';
import { useRequest } from '../../hooks/useRequest';
import { refreshQueue, selectQueueFetchedAt } from '../../store/dispatches';
import { selectIsTechnician, selectUser } from '../../store/session';
import { joinDetails } from '../../utils/formatText';
import DispatchCard from './components/DispatchCard';
import EmptyQueue from './components/EmptyQueue';
import PermissionPrompt from './components/PermissionPrompt';
import SyncNotice from './components/SyncNotice';
import { useQueue } from './useQueue';

function buildSections(jobs, isTechnician) {
  const offers = jobs.filter(job => job.state === 'offered');
  const activeJobs = jobs.filter(job => job.state !== 'offered');
  return [
    {
      title: isTechnician ? 'New offers' : 'Waiting for a partner',
      detail: offers.length,
      items: offers,
    },
    {
      title: isTechnician ? 'Your jobs' : 'In progress',
      detail: activeJobs.length,
      items: activeJobs,
    },
  ];
}

const renderJob = job => <DispatchCard job={job} />;

const QueueScreen = () => {
  const user = useSelector(selectUser);
  const isTechnician = useSelector(selectIsTechnician);
  const fetchedAt = useSelector(selectQueueFetchedAt);
  const request = useRequest(refreshQueue);
  const jobs = useQueue();
  const [trade, setTrade] = useState(user.trade);
  const sections = useMemo(
    () => buildSections(filterByTrade(jobs, trade), isTechnician),
    [jobs, trade, isTechnician],
  );

  const subtitle = joinDetails(
    trade ? `${TRADE_LABELS[trade]} jobs` : 'All trades',
    isTechnician ? user.companyName : user.sphereName,
  );

  return (
    <TabScreen title="Queue" subtitle={subtitle}>
      <SectionedList
        hasItemCards
        sections={fetchedAt && sections}
        request={request}
        renderItem={renderJob}
        emptyState={<EmptyQueue trade={trade} fetchedAt={fetchedAt} />}
        header={
          <>
            <ConnectionBanner request={request} fetchedAt={fetchedAt} />
            <SyncNotice />
            <PermissionPrompt />
            {!isTechnician && fetchedAt && (
              <TradeChips
                selectedTrade={trade}
                getCount={chipTrade => filterByTrade(jobs, chipTrade).length}
                onSelect={setTrade}
              />
            )}
          </>
        }
      />
    </TabScreen>
  );
};

export default QueueScreen;
