export const TRADE_ICONS = {
  hvac: 'hvac',
  plumbing: 'pipe-valve',
  well: 'water-pump',
  septic: 'storage-tank',
  appliance: 'washing-machine',
  electrical: 'flash',
};

export const TRANSITION_ICONS = {
  accept: 'check',
  decline: 'close',
  en_route: 'truck-fast',
  arrived: 'map-marker-check',
};

export const EVENT_KIND_ICONS = {
  current_rise: 'trending-up',
  current_drop: 'trending-down',
  short_cycling: 'square-wave',
  no_draw: 'power-plug-off',
  noise: 'waveform',
};
