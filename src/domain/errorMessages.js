const JOB_CANCELLED = 'Job was cancelled';

const MESSAGES_BY_CODE = {
  network_error: {
    title: "Can't reach Inrush",
    detail: 'Check your signal and try again.',
  },
  storage_failed: {
    title: "Couldn't save on this phone",
    detail: 'Free up some storage space and try again.',
  },
  photo_import_failed: {
    title: "Couldn't add that photo",
    detail: 'Try another one, or free up some storage space.',
  },
  photo_missing: {
    title: "Couldn't send a photo",
    detail: 'Its file is no longer on this phone.',
  },
  map_app_missing: {
    title: "Couldn't open a map app",
    detail: 'Install one to get directions.',
  },
  invitation_invalid: {
    title: 'Invitation not valid',
    detail: 'Check the code, or ask for a new one.',
  },
  invalid_credentials: {
    title: 'Wrong e-mail or password',
    detail: 'Check both and try again.',
  },
  rate_limited: {
    title: 'Too many attempts',
    detail: 'Wait 15 minutes, then try again.',
  },
  sphere_suspended: {
    title: 'Your sphere is inactive',
    detail: 'Contact your administrator.',
  },
  dispatch_cancelled: { title: JOB_CANCELLED },
  offer_expired: { title: JOB_CANCELLED, detail: 'The offer expired' },
  offer_already_answered: {
    title: JOB_CANCELLED,
    detail: 'A teammate answered first',
  },
  invalid_transition: {
    title: JOB_CANCELLED,
    detail: 'It was updated from another phone',
  },
  location_unavailable: {
    title: "Couldn't find your location",
    detail: 'Try again outside, or type the coordinates.',
  },
  site_changed: {
    title: 'Changed by someone else',
    detail: 'A colleague saved this site while you were working on it.',
  },
  slot_occupied: {
    title: 'Two breakers share a slot',
    detail: 'Check the panel schedule.',
  },
  breaker_exceeds_main: {
    title: 'A breaker is larger than its main',
    detail: 'Check the panel schedule.',
  },
  sensor_in_use: {
    title: 'A sensor is on two circuits',
    detail: 'Check the circuit mapping.',
  },
  handoff_incomplete: {
    title: 'A circuit is incomplete',
    detail: 'Each labeled circuit needs a sensor and an equipment type.',
  },
  deletion_not_allowed: {
    title: "Can't be deleted",
    detail:
      'Only a draft can be deleted, and a handed-off site keeps all its panels and breakers.',
  },
  not_found: {
    title: 'No longer available',
    detail: 'It was closed or removed.',
  },
  forbidden: {
    title: 'Not allowed',
    detail: "Your account can't make this change.",
  },
  invalid_request: {
    title: "Inrush couldn't accept this",
    detail: 'Some of its details are not valid.',
  },
  payload_too_large: {
    title: "Inrush couldn't accept this",
    detail: 'It is too large to send.',
  },
};

const FALLBACK_MESSAGE = {
  title: 'Something went wrong',
  detail: 'Try again in a moment.',
};

/** Returns the `{ title, detail }` that the user reads for an error `code`. */
export function getErrorMessage(code) {
  return MESSAGES_BY_CODE[code] ?? FALLBACK_MESSAGE;
}
