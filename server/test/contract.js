import { readFileSync } from 'node:fs';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';

/** Forbids undocumented properties, so that a response which leaks a column fails validation. */
function closeObjectSchema(key, value) {
  const isOpenObject =
    value?.type === 'object' && value.properties && !value.properties.problem;
  return isOpenObject ? { ...value, additionalProperties: false } : value;
}

export const openApiDocument = JSON.parse(
  readFileSync(new URL('../openapi.json', import.meta.url), 'utf8'),
  closeObjectSchema,
);

const ajv = addFormats(new Ajv({ strict: false })).addSchema(
  openApiDocument,
  'openapi',
);

function findPathTemplate(pathname) {
  return Object.keys(openApiDocument.paths).find(template =>
    new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(pathname),
  );
}

/** Throws unless openapi.json documents the response, with a schema that `body` satisfies. */
export function assertResponseDocumented({ method, pathname, status, body }) {
  const template = findPathTemplate(pathname);
  const operation = openApiDocument.paths[template]?.[method.toLowerCase()];
  const statusKey = status < 400 ? status : `${Math.floor(status / 100)}XX`;
  const response = operation?.responses[statusKey];
  if (!response) {
    throw new Error(
      `openapi.json has no ${status} response for ${method} ${pathname}`,
    );
  }
  if (!response.content?.['application/json']) {
    return;
  }
  const encodedTemplate = encodeURIComponent(template.replaceAll('/', '~1'));
  const validateBody = ajv.getSchema(
    `openapi#/paths/${encodedTemplate}/${method.toLowerCase()}/responses/${statusKey}/content/application~1json/schema`,
  );
  if (!validateBody(body)) {
    throw new Error(
      `${method} ${pathname} violates openapi.json: ${JSON.stringify(validateBody.errors)}`,
    );
  }
}
