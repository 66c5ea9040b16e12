interface PlacedLine {
  text: string;
  left: number;
  top: number;
  height: number;
}

const middleOf = ({ top, height }: PlacedLine): number => top + height / 2;

/** Joins lines that stand side by side. A recogniser gives them column by column, parting a label from its date. */
export function textInRows(lines: readonly PlacedLine[]): string {
  const rows: [PlacedLine, ...PlacedLine[]][] = [];
  for (const line of [...lines].sort((a, b) => middleOf(a) - middleOf(b))) {
    const row = rows[rows.length - 1];
    if (row && middleOf(line) - middleOf(row[0]) < Math.min(line.height, row[0].height) * 0.6) row.push(line);
    else rows.push([line]);
  }
  return rows
    .map((row) =>
      row
        .sort((a, b) => a.left - b.left)
        .map(({ text }) => text)
        .join('  '),
    )
    .join('\n');
}
