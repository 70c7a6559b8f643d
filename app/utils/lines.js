const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

/** A text's lines, with each run of empty ones cut to one. */
export const linesOf = (text) =>
  text.split(LINE_BREAK).filter((line, index, lines) => line.trim() || lines[index - 1]?.trim());

/** The text with at most `most` lines: the breaks after those become spaces. */
export function withinLines(text, most) {
  if (!LINE_BREAK.test(text)) return text;
  const lines = linesOf(text);
  if (lines.length <= most) return lines.join('\n');
  return [...lines.slice(0, most - 1), lines.slice(most - 1).join(' ')].join('\n');
}
