import { queryRow, queryRows, sql } from '../database/sql.js';

export function findSiteSummaries(
  db,
  companyId,
  { search, handedOff, cursor, limit },
) {
  return queryRows(
    db,
    sql`
      SELECT id, version, state, address, locality, customer_first_name, handed_off_at, updated_at,
        (SELECT count(*) FROM site_revisions WHERE site_id = sites.id) AS revision_count,
        (SELECT count(*) FROM panels WHERE site_id = sites.id) AS panel_count,
        circuit_count, sensor_count, equipment_count
      FROM sites
      CROSS JOIN LATERAL (
        SELECT count(*) AS circuit_count, count(sensor_id) AS sensor_count,
          count(equipment) AS equipment_count
        FROM slots
        JOIN panels ON panels.id = slots.panel_id
        WHERE site_id = sites.id AND label <> ''
      ) AS circuits
      WHERE id = ANY(ARRAY(
        SELECT id FROM sites
        WHERE company_id = ${companyId}
          AND search_text LIKE ALL(ARRAY(SELECT build_search_patterns(${search})))
          AND COALESCE((state = 'handed_off') = ${handedOff}, true)
          AND (updated_at, id) < (${cursor.time}, ${cursor.id})
        ORDER BY updated_at DESC, id DESC
        LIMIT ${limit + 1}))
      ORDER BY updated_at DESC, id DESC`,
  );
}

export function countSites(db, companyId, search) {
  return queryRow(
    db,
    sql`
      SELECT count(*) FILTER (WHERE state <> 'handed_off') AS in_progress_count,
        count(*) FILTER (WHERE state = 'handed_off') AS handed_off_count
      FROM sites
      WHERE company_id = ${companyId}
        AND search_text LIKE ALL(ARRAY(SELECT build_search_patterns(${search})))`,
  );
}

/**
 * Returns revisions up to that of `site`. `savedSite` is the state that a revision produced, or
 * null for the latest one.
 */
export function findRevisions(db, site, { cursor, limit }) {
  return queryRows(
    db,
    sql`
      SELECT revisions.id, revision_number, created_by, display_name AS created_by_name,
        revisions.created_at, previous_site,
        (SELECT later.previous_site FROM site_revisions AS later
          WHERE later.site_id = revisions.site_id
            AND later.revision_number = revisions.revision_number + 1) AS saved_site
      FROM site_revisions AS revisions
      JOIN users ON users.id = revisions.created_by
      WHERE site_id = ${site.id} AND revision_number <= ${site.revisionCount}
        AND (revisions.created_at, revisions.id) < (${cursor.time}, ${cursor.id})
      ORDER BY revisions.created_at DESC, revisions.id DESC
      LIMIT ${limit + 1}`,
  );
}
