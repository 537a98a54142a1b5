import { stringify } from 'csv-stringify/sync';

const COLUMNS = [
  'earnedOn',
  'month',
  'companyName',
  'technicianName',
  'technicianEmail',
  'trade',
  'amount',
  'currency',
  'state',
  'id',
  'dispatchId',
];

/** Returns CSV for a spreadsheet, with amounts in dollars and no final line break. */
export function formatEarningsCsv(earnings) {
  const records = earnings.map(earning => ({
    ...earning,
    amount: (earning.amountCents / 100).toFixed(2),
  }));
  const csv = stringify(records, {
    columns: COLUMNS,
    header: true,
    // Without a byte order mark, Excel misreads accented names.
    bom: true,
    // Users choose their own names, and a spreadsheet runs a cell that starts with =, +, - or @.
    escape_formulas: true,
  });
  return csv.trimEnd();
}
