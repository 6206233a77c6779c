/** Prints nothing when there are no rows. */
export function printTable(heading: string[], rows: string[][]): void {
  if (rows.length === 0) {
    return;
  }
  const table = [heading, ...rows];
  const width = (column: number) =>
    Math.max(...table.map((row) => row[column]?.length ?? 0));
  const lines = table.map((row) => row.map((cell, column) => cell.padEnd(width(column))));
  console.log(`\n${lines.map((cells) => cells.join('  ').trimEnd()).join('\n')}`);
}
