import { queryRow, queryRows, sql } from '../database/sql.js';

export function insertCompany(db, { sphereId, name, trade }) {
  return queryRow(
    db,
    sql`
      INSERT INTO companies (sphere_id, name, trade) VALUES (${sphereId}, ${name}, ${trade})
      RETURNING id, name, trade, sphere_id`,
  );
}

export function findCompany(db, companyId) {
  return queryRow(
    db,
    sql`
      SELECT id, name, trade, sphere_id, active_tech_count
      FROM company_summaries WHERE id = ${companyId}`,
  );
}

export function findSphereCompanies(db, sphereId) {
  return queryRows(
    db,
    sql`
      SELECT id, name, trade, sphere_id, active_tech_count
      FROM company_summaries WHERE sphere_id = ${sphereId}
      ORDER BY trade, lower(name)`,
  );
}
