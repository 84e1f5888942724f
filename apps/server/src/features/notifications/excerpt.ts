const graphemeSegmenter = new Intl.Segmenter();

/** `text` on one line, cut between two graphemes to at most `maxLength` code units and an ellipsis. */
export function toExcerpt(text: string, maxLength: number): string {
  const line = text.replaceAll(/\s+/g, ' ');
  const firstOmitted = graphemeSegmenter.segment(line).containing(maxLength);
  return firstOmitted ? `${line.slice(0, firstOmitted.index)}…` : line;
}
