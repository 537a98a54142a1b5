const statementsByTemplate = new WeakMap();
let statementCount = 0;

/**
 * Tagged template that returns a named prepared statement.
 * Every interpolated value is sent as a parameter, never as SQL text.
 */
export function sql(template, ...values) {
  if (!statementsByTemplate.has(template)) {
    statementCount += 1;
    statementsByTemplate.set(template, {
      name: `statement_${statementCount}`,
      text: template.reduce((text, part, index) => `${text}$${index}${part}`),
    });
  }
  return { ...statementsByTemplate.get(template), values };
}

function toCamelCase(columnName) {
  return columnName.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
}

/** Runs `statement` on `db`, a pool or a transaction's client, and returns rows with camelCase keys. */
export async function queryRows(db, statement) {
  const { fields, rows } = await db.query({ ...statement, rowMode: 'array' });
  const keys = fields.map(field => toCamelCase(field.name));
  return rows.map(row =>
    Object.fromEntries(keys.map((key, index) => [key, row[index]])),
  );
}

/** Returns the first row of `statement`, or undefined. */
export async function queryRow(db, statement) {
  const [row] = await queryRows(db, statement);
  return row;
}
