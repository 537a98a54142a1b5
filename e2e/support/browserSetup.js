import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { seedDatabase } from './backend';
import { startBackend } from './startBackend';

/** Playwright's global set-up: a seeded server, and a build of the preview on a free port. */
export default async function setUpBrowserTests() {
  const { build, preview } = await import('vite');
  const { createPreviewConfig } =
    await import('../../dev/preview/viteConfig.mjs');
  const stopBackend = await startBackend();
  const config = createPreviewConfig(process.env.TEST_API_URL);
  config.build.outDir = await mkdtemp(
    path.join(os.tmpdir(), 'inrush-preview-'),
  );

  const [seed] = await Promise.all([seedDatabase(), build(config)]);
  const previewServer = await preview({
    ...config,
    logLevel: 'silent',
    preview: { port: 0 },
  });
  process.env.TEST_PREVIEW_URL = previewServer.resolvedUrls.local[0];
  process.env.TEST_SEED_PASSWORD = seed.password;

  return async () => {
    await previewServer.close();
    await stopBackend();
    await rm(config.build.outDir, { recursive: true });
  };
}
