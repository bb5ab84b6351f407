/** "1/ ", "1/7 " or "(1/n) " that opens a post, but not the fraction in "1/3 cup". */
const LEADING_PATTERN =
  /^ *[([]?(\d{1,2}) ?\/(\d{1,2}|[nNx?])?[)\]]?[.:]?(?: +(?!(?:cups?|tsp|tbsp|teaspoons?|tablespoons?|lb|oz|inch|of)\b)|$)/;
/** "(1/7)", or "1/7" or "/1" after the last sentence of a post. */
const TRAILING_PATTERN =
  /(?: ?[([]|(?<=[.!?:…"”\udc00-\udfff]) )(?:(\d{1,2})\/(\d{1,2}|[nNx?])?|\/(\d{1,2}))[)\]]?$/;
const END_MARK_PATTERN = /(?:^| )\/(?:end|fin)$/i;
const MAX_NUMBER_LENGTH = 12;

interface PostNumber {
  position: number;
  /** The post count as written, or an empty string. */
  total: string;
  remainingText: string;
}

function readPostNumber(line: string): PostNumber | null {
  if (!line.includes('/')) return null;
  const leading = LEADING_PATTERN.exec(line);
  const match = leading ?? TRAILING_PATTERN.exec(line.slice(-MAX_NUMBER_LENGTH));
  if (!match) return null;
  const { length } = match[0];
  const position = Number(match[1] ?? match[3]);
  const total = match[2] ?? '';
  if (total && position > Number(total)) return null;
  return {
    position,
    total,
    remainingText: leading ? line.slice(length) : line.slice(0, -length),
  };
}

/** Removes post numbers that count upwards. "24/7" and a lone fraction do not. */
export function removeThreadNumbers(text: string): string {
  if (!text.includes('/')) return text;
  const lines = text.split('\n');
  const postNumbers = lines.map(readPostNumber);
  const sequence = postNumbers.filter((postNumber) => postNumber !== null);
  const anchor = sequence.find(
    ({ position, total }, index) =>
      sequence[index + 1]?.position === position + 1 &&
      sequence[index + 1].total === total
  );
  if (!anchor) return text;
  return lines
    .map((line, index) => {
      const postNumber = postNumbers[index];
      const isInSequence =
        postNumber &&
        (postNumber.total === anchor.total ||
          !/\d/.test(postNumber.total) ||
          postNumber.position === Number(postNumber.total));
      return (isInSequence ? postNumber.remainingText : line).replace(
        END_MARK_PATTERN,
        ''
      );
    })
    .join('\n');
}
