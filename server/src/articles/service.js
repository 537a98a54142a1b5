import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { runTransaction } from '../database/pool.js';
import { createInvalidRequestError } from '../errors.js';
import { parseArticle } from './parsing.js';
import { findArticles, upsertArticle } from './queries.js';

// Excludes hidden files, such as the "._name.md" metadata that macOS adds to an archive.
const ARTICLE_FILE_PATTERN = /^[^.].*\.md$/i;

async function readArticles(directory) {
  const fileNames = (await readdir(directory)).filter(fileName =>
    ARTICLE_FILE_PATTERN.test(fileName),
  );
  if (fileNames.length === 0) {
    throw createInvalidRequestError([
      { path: directory, problem: 'contains no .md file' },
    ]);
  }
  const articlesBySlug = new Map();
  for (const fileName of fileNames.sort()) {
    const article = parseArticle(
      fileName,
      await readFile(path.join(directory, fileName)),
    );
    if (articlesBySlug.has(article.slug)) {
      throw createInvalidRequestError([
        {
          path: fileName,
          problem: `another file has the slug ${article.slug}`,
        },
      ]);
    }
    articlesBySlug.set(article.slug, article);
  }
  return articlesBySlug;
}

/** Creates or updates an article for every `<slug>.md` in `directory`, or for none. Returns their summaries. */
export async function importArticles({ pool, clock }, directory) {
  const articlesBySlug = await readArticles(directory);
  return runTransaction(pool, async db => {
    const now = clock.now();
    for (const article of articlesBySlug.values()) {
      await upsertArticle(db, article, now);
    }
    const summaries = await findArticles(db);
    return summaries.filter(({ slug }) => articlesBySlug.has(slug));
  });
}
