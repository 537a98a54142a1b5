import { Hono } from 'hono';
import { requireUser } from '../auth/middleware.js';
import { sendJson } from '../http/json.js';
import { describeOperation } from '../http/openapi.js';
import { limitBodySize, validateRequest } from '../http/validation.js';
import { idParamSchema } from '../schemas.js';
import { MAX_PHOTO_BYTES } from './encoding.js';
import { photoQuerySchema, photoSchema, photoUploadSchema } from './schemas.js';
import { readVisiblePhoto, uploadPhoto } from './service.js';

// The form's boundaries, part headers and other fields.
const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;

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
    limitBodySize(MAX_PHOTO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES),
    validateRequest('form', photoUploadSchema, {
      media: 'multipart/form-data',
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
