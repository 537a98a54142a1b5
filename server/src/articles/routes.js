import { Hono } from 'hono';
import { requireUser } from '../auth/middleware.js';
import { requireRecord } from '../errors.js';
import { sendJson } from '../http/json.js';
import { describeOperation } from '../http/openapi.js';
import { validateRequest } from '../http/validation.js';
import { idParamSchema } from '../schemas.js';
import { findArticle, findArticles } from './queries.js';
import { articleListSchema, articleSchema } from './schemas.js';

export function createArticleRoutes(dependencies) {
  const { pool } = dependencies;
  const routes = new Hono();

  routes.get(
    '/articles',
    describeOperation({
      operationId: 'listArticles',
      summary: 'List the training articles in display order',
      responseSchema: articleListSchema,
    }),
    requireUser(dependencies),
    async c => {
      const articles = await findArticles(pool);
      return sendJson(c, {
        items: articles.map(({ slug, ...article }) => article),
      });
    },
  );

  routes.get(
    '/articles/:id',
    describeOperation({
      operationId: 'getArticle',
      summary: 'Get a training article with its HTML body',
      responseSchema: articleSchema,
    }),
    requireUser(dependencies),
    validateRequest('param', idParamSchema),
    async c => {
      const { id } = c.req.valid('param');
      return sendJson(
        c,
        requireRecord(await findArticle(pool, id), `Article ${id}`),
      );
    },
  );

  return routes;
}
