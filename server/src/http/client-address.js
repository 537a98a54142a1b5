import { getConnInfo } from '@hono/node-server/conninfo';

/** With `trustProxy`, returns the last X-Forwarded-For entry: a client can forge the earlier ones. */
export function getClientAddress(c, { trustProxy }) {
  const forwardedFor = c.req.header('x-forwarded-for');
  if (trustProxy && forwardedFor) {
    return forwardedFor.split(',').at(-1).trim();
  }
  return getConnInfo(c).remote.address;
}
