export const PARTNER_TRADES = [
  'hvac',
  'plumbing',
  'well',
  'septic',
  'appliance',
];
export const COMPANY_TRADES = [...PARTNER_TRADES, 'electrical'];

/** Returns the `records` of one `trade`, or all of them when `trade` is null. */
export function filterByTrade(records, trade) {
  return trade === null
    ? records
    : records.filter(record => record.trade === trade);
}
