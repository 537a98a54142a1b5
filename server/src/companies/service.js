import { requireRecord } from '../errors.js';
import { findCompany } from './queries.js';

export async function getCompany(db, companyId) {
  return requireRecord(
    await findCompany(db, companyId),
    `Company ${companyId}`,
  );
}
