import { connectPool } from './database/pool.js';
import { createLogger } from './logger.js';
import { createPhotoStorage } from './photos/storage.js';

const systemClock = { now: () => new Date() };

/** Returns the first argument of every service function. The caller ends `pool`. */
export async function createDependencies(
  config,
  { clock = systemClock, logger = createLogger(), queryTimeoutMs } = {},
) {
  return {
    config,
    clock,
    logger,
    pool: await connectPool(config.databaseUrl, logger, { queryTimeoutMs }),
    photoStorage: createPhotoStorage(config.photoDirectory),
  };
}
