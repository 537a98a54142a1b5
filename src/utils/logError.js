/**
 * Handles the failure of background work that runs again by itself. The connection banner already
 * shows an ApiError and a sign-out aborts on purpose, so only other errors reach the device log.
 */
export function logBackgroundError(error) {
  if (error.name !== 'ApiError' && error.code !== 'aborted') {
    console.warn(error);
  }
}
