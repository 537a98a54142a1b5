import { formatTable } from '../admin/output.js';
import { findArticles } from './queries.js';
import { importArticles } from './service.js';

/** Omits the ID and the summary, which would make a row wider than a terminal. */
function formatArticles(articles) {
  return formatTable(articles.map(({ id, summary, ...article }) => article));
}

export function addArticleCommands(program, createAction) {
  const article = program
    .command('article')
    .description('Manage the training articles, which all spheres share');

  article
    .command('import')
    .description('Create or update one article for each <slug>.md file')
    .argument('<directory>', 'directory of Markdown files with front matter')
    .action(createAction(importArticles, formatArticles));

  article
    .command('list')
    .description('List articles in display order')
    .action(createAction(({ pool }) => findArticles(pool), formatArticles));
}
