const COLUMN_GAP = '  ';
const dollarFormat = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
});

function formatHeading(key) {
  return key.replace(/Cents$/, '');
}

function formatCell(key, value) {
  if (value === null || value === undefined) {
    return '-';
  }
  if (value instanceof Date) {
    return value.toISOString();
  }
  if (key.endsWith('Cents')) {
    return dollarFormat.format(value / 100);
  }
  const text =
    typeof value === 'object' ? JSON.stringify(value) : String(value);
  // Control characters in users' text would break the row or be interpreted by the terminal.
  return text.replace(/\p{Control}+/gu, ' ');
}

function alignColumns(rows) {
  const widths = rows[0].map((_, index) =>
    rows.reduce((width, row) => Math.max(width, row[index].length), 0),
  );
  return rows
    .map(row =>
      row
        .map((cell, index) => cell.padEnd(widths[index]))
        .join(COLUMN_GAP)
        .trimEnd(),
    )
    .join('\n');
}

/** Returns one [key, value] for each field of `record`; a nested record gives keys like "site.address". */
function flattenRecord(record, keyPrefix = '') {
  return Object.entries(record).flatMap(([key, value]) =>
    value?.constructor === Object
      ? flattenRecord(value, `${keyPrefix}${key}.`)
      : [[keyPrefix + key, value]],
  );
}

/** Formats an array as a table with one row a record, and a record with one row a field. */
export function formatTable(result) {
  if (!Array.isArray(result)) {
    return alignColumns(
      flattenRecord(result).map(([key, value]) => [
        formatHeading(key),
        formatCell(key, value),
      ]),
    );
  }
  if (result.length === 0) {
    return 'No records.';
  }
  const keys = Object.keys(result[0]);
  const rows = result.map(record =>
    keys.map(key => formatCell(key, record[key])),
  );
  return alignColumns([keys.map(formatHeading), ...rows]);
}
