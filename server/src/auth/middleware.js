import { ApiError } from '../errors.js';
import { authenticateUser } from './service.js';

export function getBearerToken(c) {
  const match = /^Bearer +(\S+)$/i.exec(c.req.header('authorization') ?? '');
  if (!match) {
    throw new ApiError(
      'unauthenticated',
      'The Authorization header must hold a bearer token',
    );
  }
  return match[1];
}

/** Returns middleware that sets the context's `user`. With `role`, other roles get a 403. */
export function requireUser(dependencies, role) {
  return async (c, next) => {
    const user = await authenticateUser(dependencies, getBearerToken(c));
    if (role && user.role !== role) {
      throw new ApiError(
        'forbidden',
        `This operation requires the ${role} role`,
      );
    }
    c.set('user', user);
    await next();
  };
}
