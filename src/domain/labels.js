export const TRADE_LABELS = {
  hvac: 'HVAC',
  plumbing: 'Plumbing',
  well: 'Well',
  septic: 'Septic',
  appliance: 'Appliance',
  electrical: 'Electrical',
};

export const EVENT_KIND_LABELS = {
  current_rise: 'Current rise',
  current_drop: 'Current drop',
  short_cycling: 'Short cycling',
  no_draw: 'No draw',
  noise: 'Electrical noise',
};

export const EVENT_KIND_DESCRIPTIONS = {
  current_rise: 'Drawing more than usual',
  current_drop: 'Drawing less than usual',
  short_cycling: 'Starting and stopping too often',
  no_draw: 'Not running when it should',
  noise: 'Drawing an unsteady current',
};

export const DISPATCH_STATE_LABELS = {
  offered: 'Offered',
  accepted: 'Accepted',
  en_route: 'En route',
  on_site: 'On site',
  completed: 'Completed',
  declined: 'Declined',
  expired: 'Expired',
  cancelled: 'Cancelled',
};

export const TRANSITION_LABELS = {
  accept: 'Accept',
  decline: 'Decline',
  en_route: 'En route',
  arrived: 'Arrived',
};

export const EQUIPMENT_TYPE_LABELS = {
  hvac: 'HVAC',
  water_heater: 'Water heater',
  well_pump: 'Well pump',
  septic_pump: 'Septic pump',
  appliance: 'Appliance',
  other: 'Other',
};

export const SITE_STATE_LABELS = {
  draft: 'Draft',
  mapped: 'Mapped',
  handed_off: 'Handed off',
};

export const SITE_FIELD_LABELS = {
  address: 'Address',
  locality: 'Town',
  pin: 'Map pin',
  customerFirstName: 'Customer',
  accessNotes: 'Access notes',
  name: 'Name',
  mainAmps: 'Main breaker',
  position: 'Order',
  panel: 'Panel',
  slotNumber: 'Slot',
  breakerAmps: 'Breaker',
  poles: 'Poles',
  label: 'Label',
  sensorId: 'Sensor',
  equipmentType: 'Equipment',
  make: 'Make',
  model: 'Model',
  serial: 'Serial',
  photoIds: 'Photos',
};

export const OUTCOME_CATEGORY_LABELS = {
  equipment_fault: 'Equipment fault',
  wiring: 'Wiring',
  false_alarm: 'False alarm',
  customer_misuse: 'Customer misuse',
  other: 'Other',
};
