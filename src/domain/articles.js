import { containsEveryWord } from './search';

/** An article with no trades applies to every trade. A null `trade` matches every article. */
export function appliesToTrade(article, trade) {
  return (
    trade === null ||
    article.trades.length === 0 ||
    article.trades.includes(trade)
  );
}

export function matchesSearch(article, searchText) {
  return containsEveryWord(
    [article.title, article.summary, article.topic],
    searchText,
  );
}

/** Returns the article for a dispatch's event kind, preferring one written for its trade. */
export function findDispatchArticle(articles, { trade, signatureEvent }) {
  const candidates = articles.filter(
    article =>
      article.eventKind === signatureEvent.kind &&
      appliesToTrade(article, trade),
  );
  return (
    candidates.find(article => article.trades.includes(trade)) ?? candidates[0]
  );
}
