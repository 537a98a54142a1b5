import { writeFile } from 'node:fs/promises';
import { createApp } from '../src/app.js';
import { generateOpenApiDocument } from '../src/http/openapi.js';

// No request is handled, so the routes need no dependencies.
const document = await generateOpenApiDocument(createApp({}));

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
