import { containsEveryWord } from './search';

/** An article with no trades applies to every trade. A null `trade` matches every article. */
export function appliesToTrade(article, trade) {
  return (
    trade === null ||
    article.trades.length === 0 ||
    article.trades.includes(trade)
  );
}

/** `body` is the article's HTML, when it is cached. */
export function matchesSearch(
  { title, summary, topic, body = '' },
  searchText,
) {
  return containsEveryWord(
    [title, summary, topic, body.replace(/<[^>]*>/g, ' ')],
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
