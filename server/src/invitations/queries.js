import { queryRow, queryRows, sql } from '../database/sql.js';

export function insertInvitation(db, invitation) {
  return queryRow(
    db,
    sql`
      INSERT INTO invitations (company_id, user_id, email, display_name, role, code_hash, expires_at)
      VALUES (
        ${invitation.companyId}, ${invitation.userId}, ${invitation.email},
        ${invitation.displayName}, ${invitation.role}, ${invitation.codeHash},
        ${invitation.expiresAt})
      RETURNING id, company_id, email, display_name, role, expires_at`,
  );
}

export function lockInvitationByCode(db, { email, codeHash, now }) {
  return queryRow(
    db,
    sql`
      SELECT invitations.id, invitations.company_id, invitations.user_id, invitations.email,
        invitations.display_name, invitations.role, spheres.status AS sphere_status
      FROM invitations
      JOIN companies ON companies.id = invitations.company_id
      JOIN spheres ON spheres.id = companies.sphere_id
      LEFT JOIN users ON users.id = invitations.user_id
      WHERE invitations.code_hash = ${codeHash} AND invitations.email = ${email}
        AND invitations.expires_at > ${now}
        AND invitations.used_at IS NULL AND invitations.revoked_at IS NULL
        AND users.deactivated_at IS NULL
      FOR UPDATE OF invitations`,
  );
}

export async function markInvitationUsed(db, invitationId, now) {
  await db.query(
    sql`UPDATE invitations SET used_at = ${now} WHERE id = ${invitationId}`,
  );
}

export function markInvitationRevoked(db, invitationId, now) {
  return queryRow(
    db,
    sql`
      UPDATE invitations SET revoked_at = COALESCE(revoked_at, ${now})
      WHERE id = ${invitationId} AND used_at IS NULL
      RETURNING id, email, revoked_at`,
  );
}

export async function revokeUnusedInvitations(db, email, now) {
  await db.query(sql`
    UPDATE invitations SET revoked_at = ${now}
    WHERE email = ${email} AND used_at IS NULL AND revoked_at IS NULL`);
}

export function findSphereInvitations(db, sphereId, now) {
  return queryRows(
    db,
    sql`
      SELECT invitations.id, email, display_name, role, companies.name AS company_name,
        CASE
          WHEN used_at IS NOT NULL THEN 'used'
          WHEN revoked_at IS NOT NULL THEN 'revoked'
          WHEN expires_at <= ${now} THEN 'expired'
          ELSE 'unused'
        END AS status,
        expires_at, used_at
      FROM invitations
      JOIN companies ON companies.id = invitations.company_id
      WHERE companies.sphere_id = ${sphereId}
      ORDER BY expires_at DESC`,
  );
}
