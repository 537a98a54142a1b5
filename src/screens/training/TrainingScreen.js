import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import SectionedList from '../../components/SectionedList';
import TradeChips from '../../components/TradeChips';
import ConnectionBanner from '../../containers/ConnectionBanner';
import { appliesToTrade, matchesSearch } from '../../domain/articles';
import { useRequest } from '../../hooks/useRequest';
import {
  fetchArticles,
  selectArticlesResponse,
  selectSearchableArticles,
} from '../../store/articles';
import { EVENT_KIND_ICONS, TRADE_ICONS } from '../../theme';

function buildSections(articles) {
  const topics = [...new Set(articles.map(article => article.topic))];
  return topics.map(topic => ({
    title: topic,
    items: articles.filter(article => article.topic === topic),
  }));
}

const ArticleIcon = ({ article: { eventKind, trades } }) => {
  if (trades.length === 1) {
    return <IconTile icon={TRADE_ICONS[trades[0]]} tone={trades[0]} />;
  }
  return <IconTile icon={EVENT_KIND_ICONS[eventKind] ?? 'book-open-variant'} />;
};

const TrainingScreen = ({ navigation }) => {
  const response = useSelector(selectArticlesResponse);
  const request = useRequest(fetchArticles);
  const [searchText, setSearchText] = useState('');
  const [trade, setTrade] = useState(null);

  const articles = useSelector(selectSearchableArticles, shallowEqual);
  const matchingArticles = articles.filter(article =>
    matchesSearch(article, searchText),
  );

  const findArticles = articleTrade =>
    matchingArticles.filter(article => appliesToTrade(article, articleTrade));

  const renderArticle = article => (
    <ListRow
      hasChevron
      leading={<ArticleIcon article={article} />}
      title={article.title}
      subtitle={article.summary}
      onPress={() => navigation.navigate('Article', { article })}
    />
  );

  return (
    <Screen
      header={
        <Header
          title="Training"
          subtitle="Field guides you can read offline"
          onBack={navigation.goBack}
        />
      }
    >
      <SectionedList
        sections={response && buildSections(findArticles(trade))}
        request={request}
        renderItem={renderArticle}
        header={
          <>
            <ConnectionBanner
              request={request}
              fetchedAt={response?.fetchedAt}
            />
            <SearchField
              label="Search articles"
              value={searchText}
              onChangeText={setSearchText}
            />
            {response && (
              <TradeChips
                selectedTrade={trade}
                getCount={chipTrade => findArticles(chipTrade).length}
                onSelect={setTrade}
              />
            )}
          </>
        }
        emptyState={
          response?.data.length === 0 ? (
            <EmptyState
              icon="book-open-variant"
              title="No articles yet"
              detail="Your administrator adds them."
            />
          ) : (
            <EmptyState
              icon="text-search"
              title="No articles match"
              detail="Try another word or another trade."
            />
          )
        }
      />
    </Screen>
  );
};

export default TrainingScreen;
