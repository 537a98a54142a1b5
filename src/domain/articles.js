/** An article with no trades applies to every trade. A null `trade` matches every article. */
export function appliesToTrade(article, trade) {
  return (
    trade === null ||
    article.trades.length === 0 ||
    article.trades.includes(trade)
  );
}

/** Returns whether each word of `searchText` occurs in the article's title, summary or topic. */
export function matchesSearch(article, searchText) {
  const articleText =
    `${article.title} ${article.summary} ${article.topic}`.toLowerCase();
  return searchText
    .toLowerCase()
    .split(/\s+/)
    .every(word => articleText.includes(word));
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
