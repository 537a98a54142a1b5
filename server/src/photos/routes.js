import { Hono } from 'hono';
import { requireUser } from '../auth/middleware.js';
import { sendJson } from '../http/json.js';
import { describeOperation } from '../http/openapi.js';
import { validateMultipartBody, validateRequest } from '../http/validation.js';
import { idParamSchema } from '../schemas.js';
import { MAX_PHOTO_BYTES } from './encoding.js';
import { photoQuerySchema, photoSchema, photoUploadSchema } from './schemas.js';
import { readVisiblePhoto, uploadPhoto } from './service.js';

export function createPhotoRoutes(dependencies) {
  const routes = new Hono();

  routes.post(
    '/photos',
    describeOperation({
      operationId: 'uploadPhoto',
      summary: 'Upload a photo; a repeated ID creates nothing',
      responseSchema: photoSchema,
    }),
    requireUser(dependencies),
    ...validateMultipartBody(photoUploadSchema, {
      maxFileBytes: MAX_PHOTO_BYTES,
    }),
    async c =>
      sendJson(
        c,
        await uploadPhoto(dependencies, c.get('user'), c.req.valid('form')),
      ),
  );

  routes.get(
    '/photos/:id',
    describeOperation({
      operationId: 'downloadPhoto',
      summary: 'Download a photo or its thumbnail',
      responses: {
        200: {
          description: 'OK',
          content: {
            'image/jpeg': { schema: { type: 'string', format: 'binary' } },
          },
        },
      },
    }),
    requireUser(dependencies),
    validateRequest('param', idParamSchema),
    validateRequest('query', photoQuerySchema),
    async c => {
      const bytes = await readVisiblePhoto(dependencies, c.get('user'), {
        ...c.req.valid('param'),
        ...c.req.valid('query'),
      });
      return c.body(bytes, 200, { 'Content-Type': 'image/jpeg' });
    },
  );

  return routes;
}
