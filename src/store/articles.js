import { getArticle, listArticles } from '../api/articles';
import { fetchResponse, selectResponse } from './responses';

const getArticleKey = articleId => `article-${articleId}`;

export const selectArticlesResponse = state =>
  selectResponse(state, 'articles');
export const selectArticles = state => selectArticlesResponse(state)?.data;
export const selectArticleResponse = (state, articleId) =>
  selectResponse(state, getArticleKey(articleId));

/** Returns each summary, replaced by the whole article where that is cached. Compare with `shallowEqual`. */
export const selectSearchableArticles = state =>
  (selectArticles(state) ?? []).map(summary =>
    selectIsArticleCurrent(state, summary)
      ? selectArticleResponse(state, summary.id).data
      : summary,
  );

export const selectIsArticleCurrent = (state, summary) =>
  Date.parse(selectArticleResponse(state, summary.id)?.data.updatedAt) >=
  Date.parse(summary.updatedAt);

export const fetchArticles = () => fetchResponse('articles', listArticles);

export const fetchArticle = articleId =>
  fetchResponse(getArticleKey(articleId), client =>
    getArticle(client, articleId),
  );
