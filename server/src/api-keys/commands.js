import { parseId } from '../admin/parsers.js';
import { findSphereApiKeys } from './queries.js';
import { createApiKey, revokeApiKey } from './service.js';

export function addApiKeyCommands(program, createAction) {
  const apiKey = program
    .command('api-key')
    .description("Manage the monitoring platform's keys");

  apiKey
    .command('create')
    .description('Create a key for POST /events and print it once')
    .requiredOption('--sphere <id>', 'sphere ID', parseId)
    .action(
      createAction((dependencies, { sphere }) =>
        createApiKey(dependencies, sphere),
      ),
    );

  apiKey
    .command('list')
    .description("List a sphere's keys")
    .requiredOption('--sphere <id>', 'sphere ID', parseId)
    .action(
      createAction(({ pool }, { sphere }) => findSphereApiKeys(pool, sphere)),
    );

  apiKey
    .command('revoke')
    .description('Revoke a key')
    .argument('<id>', 'API key ID', parseId)
    .action(createAction(revokeApiKey));
}
