import { requireRecord } from '../errors.js';
import { lockSphere } from '../spheres/queries.js';
import { findCompany } from './queries.js';

export async function getCompany(db, companyId) {
  return requireRecord(
    await findCompany(db, companyId),
    `Company ${companyId}`,
  );
}

export async function lockCompanySphere(db, companyId) {
  const { sphereId } = await getCompany(db, companyId);
  return lockSphere(db, sphereId);
}
