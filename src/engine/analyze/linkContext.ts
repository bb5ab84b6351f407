import { getPronounDependency, WEAK_DEPENDENCY } from './grammar';
import type { Unit } from './types';
import type { Token } from './vocabulary';

const MAX_DEFINITE_DISTANCE = 40;
/** A word introduced this recently is still the previous sentence's topic. */
const MAX_RECENT_DISTANCE = 2;

function refersBack(
  { definiteStems, nameStems }: Unit,
  stem: string,
  distance: number
): boolean {
  if (distance <= MAX_RECENT_DISTANCE) return distance > 0;
  return (
    distance < MAX_DEFINITE_DISTANCE &&
    (definiteStems.includes(stem) || nameStems.includes(stem))
  );
}

/** "This workshop" needs no earlier sentence when the title names the workshop. Changes `units` in place. */
export function resolveTitleReferences(units: Unit[], titleUnit: Unit): void {
  for (const unit of units) {
    if (unit.dependency < 1 || unit.cues.has('backReference')) continue;
    const index = unit.tokens.findIndex(({ classes }) => classes.demonstrative);
    const noun: Token | undefined = unit.tokens[index + 1];
    if (index < 0 || !noun?.stem || noun.isVerb || !titleUnit.stems.includes(noun.stem))
      continue;
    const otherTokens = unit.tokens.filter((_, position) => position !== index);
    unit.dependency = Math.max(
      WEAK_DEPENDENCY,
      getPronounDependency(otherTokens, unit.standaloneText)
    );
  }
}

/** Sets, in place, which words of each unit the text before it introduces. */
export function linkContext(
  units: Unit[],
  subjectStems: Set<string>,
  titleUnit: Unit | null
): void {
  const mentionsByStem = new Map<string, { firstIndex: number; lastIndex: number }>();
  const titleStems = new Set(titleUnit?.stems);
  const keys = new Set<string>();
  for (const unit of units) {
    const { index } = unit;
    unit.isRepeated = keys.has(unit.key);
    keys.add(unit.key);
    unit.stems.forEach((stem) => {
      const mentions = mentionsByStem.get(stem);
      if (subjectStems.has(stem)) unit.namesSubject = true;
      else if (!mentions)
        mentionsByStem.set(stem, { firstIndex: index, lastIndex: index });
      else if (mentions.lastIndex < index) {
        if (refersBack(unit, stem, index - mentions.firstIndex) && !titleStems.has(stem))
          unit.references.push({
            firstIndex: mentions.firstIndex,
            lastIndex: mentions.lastIndex,
          });
        mentions.lastIndex = index;
      }
    });
    unit.nameStems = unit.nameStems.filter((stem) => !subjectStems.has(stem));
  }
}
