import { describeRoute, generateSpecs, resolver } from 'hono-openapi';
import * as v from 'valibot';
import { ERROR_STATUSES } from '../errors.js';
import { nameSchema } from '../schemas.js';

const errorSchema = nameSchema(
  'Error',
  v.object({
    code: v.picklist(Object.keys(ERROR_STATUSES)),
    message: v.string(),
    details: v.optional(
      v.array(v.looseObject({ path: v.string(), problem: v.string() })),
    ),
  }),
);

export const NO_AUTHENTICATION = [];
export const API_KEY_AUTHENTICATION = [{ apiKey: [] }];

export function describeJson(description, schema) {
  return {
    description,
    content: { 'application/json': { schema: resolver(schema) } },
  };
}

/**
 * Returns middleware that adds an operation to openapi.json.
 * The success response is 200 with `responseSchema`, else `responses`, else 204.
 */
export function describeOperation({
  responseSchema,
  responses = { 204: { description: 'No content' } },
  ...operation
}) {
  return describeRoute({
    ...operation,
    responses: {
      ...(responseSchema
        ? { 200: describeJson('OK', responseSchema) }
        : responses),
      '4XX': describeJson('The request was refused', errorSchema),
      '5XX': describeJson('The server failed; retry later', errorSchema),
    },
  });
}

export function generateOpenApiDocument(app) {
  return generateSpecs(app, {
    defaultValidationErrorResponse: false,
    documentation: {
      info: {
        title: 'Inrush API',
        version: '1.0.0',
        description: 'Dispatches, outcomes and installs for the Inrush app.',
      },
      servers: [{ url: '/' }],
      security: [{ accessToken: [] }],
      components: {
        securitySchemes: {
          accessToken: {
            type: 'http',
            scheme: 'bearer',
            description: "A user's access token.",
          },
          apiKey: {
            type: 'http',
            scheme: 'bearer',
            description: "A sphere's API key.",
          },
        },
      },
    },
  });
}
