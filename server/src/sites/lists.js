import { buildPage } from '../http/pagination.js';
import { computeSiteChanges } from './changes.js';
import {
  countSites,
  findRevisions,
  findSiteSummaries,
} from './list-queries.js';
import { getSite } from './service.js';

/** Returns one page of the company's sites. The counts cover every site that matches `query.search`. */
export async function getSitePage(db, user, query) {
  const rows = await findSiteSummaries(db, user.companyId, query);
  return {
    ...buildPage(rows, query.limit, 'updatedAt'),
    ...(await countSites(db, user.companyId, query.search)),
  };
}

export async function getRevisionPage(db, user, siteId, query) {
  const site = await getSite(db, user, siteId);
  const rows = await findRevisions(db, site, query);
  const revisions = rows.map(({ savedSite, ...revision }) => ({
    ...revision,
    changes: computeSiteChanges(revision.previousSite, savedSite ?? site),
  }));
  return buildPage(revisions, query.limit, 'createdAt');
}
