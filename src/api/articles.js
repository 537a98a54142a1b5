/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ArticleSummary'][]>} */
export async function listArticles(client) {
  const { items } = await client.sendRequest({ url: '/articles' });
  return items;
}

/** @returns {Promise<Schemas['Article']>} */
export function getArticle(client, articleId) {
  return client.sendRequest({ url: `/articles/${articleId}` });
}
