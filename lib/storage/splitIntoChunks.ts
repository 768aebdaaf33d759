// Keeps a statement well under SQLite's limit on bound parameters.
const ROWS_PER_STATEMENT = 200;

export function splitIntoChunks<Row>(rows: Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_STATEMENT) }, (_, index) =>
    rows.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}
