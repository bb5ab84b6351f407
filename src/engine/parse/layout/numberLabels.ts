import type { DraftBlock } from '../draft';

const NOUN =
  'tip|step|rule|lesson|part|reason|principle|habit|chapter|method|advice|idea|secret|strategy|takeaway|technique|trick';
/** Without one of these nouns, the text after it would read as the author's view or advice. */
const NEGATIVE_NOUN =
  'mistake|myth|misconception|regret|pitfall|trap|excuse|lie|anti-?pattern|red flag';
const NUMBER = String.raw`(?:\d{1,2}(?: of \d{1,2})?|one|two|three|four|five|six|seven|eight|nine|ten)`;
/** "2. ", "#3 ", "Tip 4: " or "Step five – ", but not the count in "10 ways". */
const NUMBER_LABEL_PATTERN = new RegExp(
  String.raw`^(?:#?\d{1,2}(?:[.):]| [-–—](?! ?\d)) +|#\d{1,2} +|\d\.\d\. |\d\ufe0f?\u20e3 *|(?:(${NEGATIVE_NOUN})|${NOUN})s? #?${NUMBER}(?: (?:and|&) ${NUMBER})?(?:[.:)]| ?[-–—]) +)`,
  'i'
);

/** The second number of a heading for two items: "6. Pack and 7. Leave". */
const SECOND_NUMBER_PATTERN = / (and|&) \d{1,2}\. (?=[A-Z])/;

/** "Tip 2: Rest" becomes "Rest", and "Myth 2: Rest is lazy" becomes "Myth: Rest is lazy". */
export function removeNumberLabel(text: string): string {
  const match = NUMBER_LABEL_PATTERN.exec(text);
  if (!match) return text;
  const [label, negativeNoun] = match;
  const remainder = text.slice(label.length).replace(SECOND_NUMBER_PATTERN, ' $1 ');
  return negativeNoun ? `${negativeNoun}: ${remainder}` : remainder;
}

/** Two or more paragraphs with a number label are list items, unless they head a list. */
export function markNumberedParagraphs(blocks: DraftBlock[]): DraftBlock[] {
  const isNumbered = ({ kind, text }: DraftBlock, index: number): boolean =>
    kind === 'paragraph' &&
    blocks[index + 1]?.kind !== 'list_item' &&
    NUMBER_LABEL_PATTERN.test(text);
  if (blocks.filter(isNumbered).length < 2) return blocks;
  return blocks.map((block, index) =>
    isNumbered(block, index)
      ? {
          ...block,
          kind: 'list_item',
          isOrdered: true,
          text: removeNumberLabel(block.text),
          boldPrefix: removeNumberLabel(`${block.boldPrefix ?? ''} `).trim(),
        }
      : block
  );
}
