import type { Unit } from './types';

const ENCLOSURE_PATTERN = /["“”()]/g;
const SIGN_OFF_START_RATIO = 0.85;
const MAX_SIGN_OFF_UNIT_COUNT = 20;

/** Keeps the sentences of one quotation or parenthesis together. */
export function linkEnclosures(units: Unit[]): void {
  let depth = 0;
  let isInStraightQuote = false;
  let opener: Unit | undefined;
  for (const unit of units) {
    if (opener) unit.needsPrevious = true;
    for (const mark of unit.text.match(ENCLOSURE_PATTERN) ?? []) {
      if (mark === '"') isInStraightQuote = !isInStraightQuote;
      else depth = Math.max(0, depth + (mark === '(' || mark === '“' ? 1 : -1));
    }
    opener = depth > 0 || isInStraightQuote ? (opener ?? unit) : undefined;
    if (!opener) continue;
    unit.needsNext = true;
    if (!unit.isBlockEnd) continue;
    // The paragraph ends with the enclosure still open, so no excerpt of it would be balanced.
    opener.quality = 0;
    [depth, isInStraightQuote, opener] = [0, false, undefined];
  }
}

/** Near the end, a paragraph that opens with a farewell or is half promotion starts the sign-off. */
export function demoteSignOff(units: Unit[]): void {
  const tail = units.slice(
    Math.max(
      Math.floor(units.length * SIGN_OFF_START_RATIO),
      units.length - MAX_SIGN_OFF_UNIT_COUNT
    )
  );
  const signOffStart = tail.find(({ isBlockStart, blockIndex, role }) => {
    if (!isBlockStart) return false;
    const paragraph = tail.filter((unit) => unit.blockIndex === blockIndex);
    return (
      role === 'boilerplate' ||
      paragraph.filter((unit) => unit.role === 'boilerplate').length >=
        paragraph.length / 2
    );
  });
  for (const unit of units.slice(signOffStart?.index ?? units.length))
    unit.quality *= 0.45;
}
