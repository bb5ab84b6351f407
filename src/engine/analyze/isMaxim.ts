import type { Unit } from './types';

const PERSONAL_PRONOUN_PATTERN = /\b(?:I|[Mm]y|me|[Ss]?[Hh]e|[Hh]is|[Hh]er)\b/;
const SPECIFIC_MARK_PATTERN = /^["“]|[(\d/]| [-–] |\bfirst (?:thing|step)\b/;

/** True for advice or a general claim in the present tense, with no name, figure or aside. */
export function isMaxim(unit: Unit): boolean {
  const { cues, role, text } = unit;
  const isGeneral =
    role === 'advice' ||
    role === 'conclusion' ||
    ((cues.has('generalization') || unit.isSecondPerson) &&
      !PERSONAL_PRONOUN_PATTERN.test(text));
  return (
    isGeneral &&
    !unit.isNarrative &&
    !unit.isFragment &&
    !unit.isQuestion &&
    !cues.has('announcement') &&
    !cues.has('signpost') &&
    !(cues.has('concession') && !cues.has('contrast')) &&
    unit.nameStems.length === 0 &&
    !SPECIFIC_MARK_PATTERN.test(text)
  );
}
