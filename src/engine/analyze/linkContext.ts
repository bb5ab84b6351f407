import type { Unit } from './types';

const MAX_DEFINITE_DISTANCE = 40;
/** A word introduced this recently is still the previous sentence's topic. */
const MAX_RECENT_DISTANCE = 2;
const RISKS = {
  midParagraph: 0.12,
  narrative: 0.15,
  definiteSubject: 0.12,
  reversal: 0.1,
  fragment: 0.25,
  fewKeywords: 0.2,
  numberedReference: 0.5,
};
/** "I chose option 2" needs the list that numbered the options. */
const NUMBERED_REFERENCE_PATTERN =
  /\b(?:stage|step|option|case|level|part|phase)s? #?\d\b(?!:)/i;

function getContextRisk(unit: Unit, previous: Unit | undefined): number {
  const isMidParagraph = !unit.isBlockStart && previous?.kind === 'sentence';
  const isGeneral = unit.role === 'advice' || unit.role === 'conclusion';
  const positionRisk =
    (isGeneral ? 0 : RISKS.midParagraph) +
    (unit.isNarrative ? RISKS.narrative : 0) +
    (unit.tokens[0]?.word === 'the' && !unit.cues.has('generalization')
      ? RISKS.definiteSubject
      : 0);
  return (
    0.5 * unit.dependency +
    (isMidParagraph ? positionRisk : 0) +
    (unit.isReversal ? RISKS.reversal : 0) +
    (unit.hasNumber && NUMBERED_REFERENCE_PATTERN.test(unit.text)
      ? RISKS.numberedReference
      : 0) +
    (unit.isFragment ? RISKS.fragment : 0) +
    (unit.stems.length < 2 ? RISKS.fewKeywords : 0)
  );
}

function refersBack(
  { referenceStems, nameStems }: Unit,
  stem: string,
  distance: number
): boolean {
  if (distance <= MAX_RECENT_DISTANCE) return distance > 0;
  return (
    distance < MAX_DEFINITE_DISTANCE &&
    (referenceStems.includes(stem) || nameStems.includes(stem))
  );
}

/** Sets, in place, what each unit loses when it is read without the text before it. */
export function linkContext(units: Unit[], subjectStems: Set<string>): void {
  const firstIndexByStem = new Map<string, number>();
  const keys = new Set<string>();
  for (const unit of units) {
    unit.isRepeated = keys.has(unit.key);
    keys.add(unit.key);
    const references: string[] = [];
    for (const stem of unit.stems) {
      const firstIndex = firstIndexByStem.get(stem);
      if (subjectStems.has(stem)) unit.namesSubject = true;
      else if (firstIndex === undefined) firstIndexByStem.set(stem, unit.index);
      else if (
        refersBack(unit, stem, unit.index - firstIndex) &&
        !references.includes(stem)
      )
        references.push(stem);
    }
    unit.referenceStems = references;
    unit.nameStems = unit.nameStems.filter((stem) => !subjectStems.has(stem));
    unit.contextRisk = getContextRisk(unit, units[unit.index - 1]);
  }
}
