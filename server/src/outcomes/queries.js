import { queryRow, sql } from '../database/sql.js';

export function findDispatchOutcome(db, dispatchId) {
  return queryRow(
    db,
    sql`
      SELECT id, dispatch_id, category, finding, work_done, parts, fixed, follow_up, photo_ids,
        'submitted' AS status, submitted_at
      FROM outcomes WHERE dispatch_id = ${dispatchId}`,
  );
}

/** Returns false when another outcome has `outcome.id`. */
export async function insertOutcome(db, outcome) {
  const { rowCount } = await db.query(sql`
    INSERT INTO outcomes (
      id, dispatch_id, category, finding, work_done, parts, fixed, follow_up, photo_ids, submitted_at)
    VALUES (
      ${outcome.id}, ${outcome.dispatchId}, ${outcome.category}, ${outcome.finding},
      ${outcome.workDone}, ${JSON.stringify(outcome.parts)}, ${outcome.fixed}, ${outcome.followUp},
      ${outcome.photoIds}, ${outcome.submittedAt})
    ON CONFLICT (id) DO NOTHING`);
  return rowCount === 1;
}
