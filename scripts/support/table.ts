export type TableRow = Record<string, string | number>;

/** Formats `count / total`, or a dash when `total` is 0. */
export function formatPercent(count: number, total: number, decimalCount = 1): string {
  return total === 0 ? '–' : `${((100 * count) / total).toFixed(decimalCount)}%`;
}

/** Prints a Markdown table whose columns are the keys of the first row; nothing without rows. */
export function printTable(title: string, rows: readonly TableRow[]): void {
  if (rows.length === 0) return;
  const headers = Object.keys(rows[0]);
  const body = rows.map((row) => headers.map((header) => String(row[header])));
  const widths = headers.map((header, column) =>
    Math.max(header.length, ...body.map((cells) => cells[column].length)),
  );
  const lines = [headers, widths.map((width) => '-'.repeat(width)), ...body].map(
    (cells) => `| ${cells.map((cell, column) => cell.padEnd(widths[column])).join(' | ')} |`,
  );
  console.log(`\n## ${title}\n\n${lines.join('\n')}`);
}
