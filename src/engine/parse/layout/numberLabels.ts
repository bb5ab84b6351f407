import type { DraftBlock } from '../draft';

const NOUN =
  'tip|step|rule|lesson|part|mistake|reason|myth|principle|habit|chapter|method|advice|idea|secret|strategy';
const NUMBER = String.raw`(?:\d{1,2}(?: of \d{1,2})?|one|two|three|four|five|six|seven|eight|nine|ten)`;
/** "2. ", "#3 ", "Tip 4: " or "Step five – ", but not the count in "10 ways". */
const NUMBER_LABEL_PATTERN = new RegExp(
  String.raw`^(?:#?\d{1,2}(?:[.):]| [-–—](?! ?\d)) +|#\d{1,2} +|\d\.\d\. |\d\ufe0f?\u20e3 *|(?:${NOUN})s? #?${NUMBER}(?: (?:and|&) ${NUMBER})?(?:[.:)]| ?[-–—]) +)`,
  'i'
);

export function removeNumberLabel(text: string): string {
  return text.replace(NUMBER_LABEL_PATTERN, '');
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
