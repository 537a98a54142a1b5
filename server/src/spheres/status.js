import { ApiError } from '../errors.js';

export function assertSphereActive(sphereStatus) {
  if (sphereStatus !== 'active') {
    throw new ApiError('sphere_suspended', 'The sphere is suspended');
  }
}
