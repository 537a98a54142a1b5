/** Each technician login's first queue. A job is [state, address, slot label, event kind]. */
export const OPEN_JOBS_BY_TRADE = {
  well: [
    ['accepted', '2874 Sawyer Road', 'Barn well', 'no_draw'],
    ['on_site', '1550 Mill Street', 'Booster pump', 'short_cycling'],
    ['offered', '418 Quarry Road', 'Well pump', 'current_rise'],
  ],
  hvac: [
    ['accepted', '93 Hickory Bend', 'Heat pump', 'current_drop'],
    ['on_site', '212 Depot Street', 'Heat pump', 'current_rise'],
    ['offered', '28 Larkspur Court', 'Heat pump', 'short_cycling'],
  ],
  plumbing: [
    ['en_route', '640 Ferry Lane', 'Water heater', 'noise'],
    ['on_site', '37 Canal Street', 'Water heater', 'no_draw'],
    ['offered', '81 Sumac Drive', 'Water heater', 'current_drop'],
  ],
  septic: [
    ['accepted', '1129 Creamery Road', 'Septic pump', 'short_cycling'],
    ['on_site', '1608 Mill Street', 'Septic pump', 'current_rise'],
    ['offered', '4410 Bluff Road', 'Effluent pump', 'no_draw'],
  ],
  appliance: [
    ['en_route', '765 Timber Trail', 'Refrigerator', 'noise'],
    ['on_site', '506 Water Street', 'Dryer', 'current_drop'],
    ['offered', '1946 Limestone Avenue', 'Refrigerator', 'current_rise'],
  ],
};
