const COLUMN_GAP = '  ';

/** Replaces line breaks and control characters, with which stored text could command a terminal. */
export function toPlainLine(text: string): string {
  return text.replace(/\p{Control}+/gu, ' ');
}

/** Aligned columns under the keys of the first row, or `emptyMessage` when there is no row. */
export function formatTable(rows: Record<string, string | number>[], emptyMessage: string): string {
  if (!rows[0]) return emptyMessage;
  const headings = Object.keys(rows[0]);
  const lines = [headings, ...rows.map((row) => Object.values(row).map(String).map(toPlainLine))];
  const widths = headings.map((_heading, index) =>
    lines.reduce((width, cells) => Math.max(width, cells[index]?.length ?? 0), 0),
  );
  return lines
    .map((cells) => cells.map((cell, index) => cell.padEnd(widths[index] ?? 0)))
    .map((cells) => cells.join(COLUMN_GAP).trimEnd())
    .join('\n');
}

/** The message of `error` and of each cause, with no stack trace. */
export function formatError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A refused connection to a host with several addresses has no message of its own.
  if (error instanceof AggregateError) return error.errors.map(formatError).join('; ');
  const message = error.message.split('\n').map(toPlainLine).join('\n');
  if (error.cause === undefined) return message;
  const causeMessage = formatError(error.cause);
  // A wrapper that only classifies its cause has the same message.
  return causeMessage === message ? message : `${message}: ${causeMessage}`;
}
