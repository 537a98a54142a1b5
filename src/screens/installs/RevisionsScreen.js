import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import SectionedList from '../../components/SectionedList';
import ConnectionBanner from '../../containers/ConnectionBanner';
import { useNextPage } from '../../hooks/useNextPage';
import { useRequest } from '../../hooks/useRequest';
import {
  fetchMoreRevisions,
  fetchRevisions,
  selectRevisionsResponse,
} from '../../store/siteRevisions';
import { selectCachedSite } from '../../store/sites';
import RevisionCard from './components/RevisionCard';

const NO_REVISIONS = [];

const renderRevision = revision => <RevisionCard revision={revision} />;

const RevisionsScreen = ({ navigation, route }) => {
  const { siteId } = route.params;
  const site = useSelector(state => selectCachedSite(state, siteId));
  const response = useSelector(state => selectRevisionsResponse(state, siteId));
  const request = useRequest(fetchRevisions, siteId);
  const paging = useNextPage(response?.data, () => fetchMoreRevisions(siteId));
  // An empty list is never prefetched.
  const items =
    response?.data.items ?? (site?.revisionCount ? undefined : NO_REVISIONS);
  const sections = useMemo(
    () => items && [{ title: 'Newest first', items }],
    [items],
  );

  return (
    <Screen
      header={
        <Header
          title="Revisions"
          subtitle={site?.address}
          onBack={navigation.goBack}
        />
      }
    >
      <SectionedList
        sections={sections}
        request={request}
        paging={paging}
        hasItemCards
        renderItem={renderRevision}
        header={
          <ConnectionBanner request={request} fetchedAt={response?.fetchedAt} />
        }
        emptyState={
          <EmptyState
            icon="history"
            title="No revisions yet"
            detail="Each edit sent after handoff is listed here, with what changed."
          />
        }
      />
    </Screen>
  );
};

export default RevisionsScreen;
