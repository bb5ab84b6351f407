import { endsWithColon } from '../../analyze/assessUnits';
import type { Unit } from '../../analyze/types';
import { countWords } from '../../text/countWords';
import { isWithinLimit, type TextSize } from '../../text/textLimit';
import { isAvailable, keepsPromise } from '../selection';
import type { Excerpt } from '../types';
import {
  findPassages,
  getFirstUnit,
  getForms,
  getLastUnit,
  hasOverlap,
  joinPassages,
  type Passage,
} from './passages';
import { collectStems, isContinuation, scoreEntry, scoreExit } from './scoreLink';
import {
  getClauseQuality,
  getSpeechPenalty,
  hasTitleStem,
  type ScriptSource,
} from './scriptSource';

import { createTitlePassage, splitTitle } from './titles';

const TITLE_SCORES = { remainder: 0.6, whole: 0.3, afterVagueHook: 1.1 };
const MIN_TITLE_WORD_COUNT = 7;
const MAX_VAGUE_TOPIC_WORD_COUNT = 2;
/** A setup comes from this many sentences at the start of a complete source. */
const MAX_POSITION = 24;
const POSITION_HALF_LIFE = 4;
const MIN_FULL_WORD_COUNT = 10;
/** A diagnosis joins a setup from at most this many units later. */
const MAX_DIAGNOSIS_DISTANCE = 4;
const DIAGNOSIS_BONUS = 0.15;

/** How much `excerpt` makes a viewer want the rest: a problem, a contrast, a number, a question. */
export function getAppeal({ unit, isClipped }: Excerpt): number {
  const { cues } = unit;
  const hasContrast = cues.has('contrast');
  const hasProblem = cues.has('problem');
  const appeal =
    (hasProblem ? 0.25 : 0) +
    (hasContrast ? 0.1 : 0) +
    (hasProblem && hasContrast ? 0.35 : 0) +
    (unit.hasNumber ? 0.05 : 0) +
    (unit.isQuestion ? 0.1 : 0) +
    (unit.isSecondPerson ? 0.05 : 0) +
    (cues.has('generalization') && !unit.isFirstPerson ? 0.08 : 0);
  // The cues of a shortened sentence may be in the clause that it lacks.
  return isClipped ? 0.4 * appeal : appeal;
}

function scoreSetup(source: ScriptSource, hook: Passage | null, setup: Passage): number {
  const { selection, merits } = source;
  const units = setup.excerpts.map(({ unit }) => unit);
  const hookStems = collectStems(hook ? [hook] : []);
  const newStemCount = [...collectStems([setup])].filter(
    (stem) => !hookStems.has(stem)
  ).length;
  const namesSubject = units.some(
    (unit) => unit.namesSubject || hasTitleStem(selection, unit)
  );
  const followsHook = hook && hook.start >= 0 && isContinuation(hook, setup);
  // A sentence of the first paragraph has little earlier text on which to depend.
  const isInFirstParagraph = units[0].blockIndex === source.sentences[0].blockIndex;
  const entry = followsHook
    ? 0.6
    : (isInFirstParagraph ? 0.45 : 0.9) * scoreEntry(setup, hookStems);
  return (
    entry +
    Math.max(...setup.excerpts.map(getAppeal)) +
    0.5 * merits[units[0].index] +
    (namesSubject ? 0.25 : 0) -
    (newStemCount < 2 ? 0.5 : 0) -
    (units[0].isImperative ? 0.2 : 0) -
    (units[0].isFragment && !followsHook ? 0.3 : 0) -
    (units[0].isListItem ? 0.1 : 0) -
    0.04 * Math.max(0, MIN_FULL_WORD_COUNT - setup.size.wordCount) -
    1.5 * Math.max(...setup.excerpts.map(getSpeechPenalty)) -
    (units.some((unit) => unit.isFragment) ? 0.1 : 0) -
    0.6 * (1 - Math.min(...units.map(getClauseQuality)))
  );
}

/** A later sentence can open a script only as a general claim about the subject. */
function getPositionScore(
  { isComplete, sentences, selection }: ScriptSource,
  unit: Unit,
  position: number
): number {
  if (!isComplete) return 0.3;
  const earliness = 1 / (1 + position / POSITION_HALF_LIFE);
  const isAccount = unit.isNarrative || unit.isFirstPerson;
  const isAside = selection.analysis.titleUnit
    ? !hasTitleStem(selection, unit)
    : !unit.namesSubject;
  const isLate = position > sentences.length / 2;
  return (
    0.55 * earliness -
    (isLate ? 0.5 : 0) -
    (0.35 * Number(isAccount) + 0.45 * Number(isAside)) * (1 - earliness) ** 2
  );
}

function findSentenceSetups(
  source: ScriptSource,
  hook: Passage | null,
  limit: TextSize,
  listedCount: number
): Passage[] {
  const { selection, sentences, isComplete } = source;
  const candidates = isComplete ? sentences.slice(0, MAX_POSITION) : sentences;
  return candidates.flatMap((unit, position) =>
    findPassages(selection, unit, limit)
      .filter(
        (setup) =>
          !(hook && hasOverlap(hook, setup)) &&
          !endsWithColon(getLastUnit(setup)) &&
          setup.excerpts.every((excerpt) => keepsPromise(excerpt.unit, listedCount))
      )
      .map((setup) => ({
        ...setup,
        score: scoreSetup(source, hook, setup) + getPositionScore(source, unit, position),
      }))
  );
}

/** The passages that can follow `hook` and state the situation, each with its score. */
export function findSetups(
  source: ScriptSource,
  hook: Passage | null,
  limit: TextSize,
  listedCount: number
): Passage[] {
  const { selection } = source;
  const { titleUnit } = selection.analysis;
  const setups = findSentenceSetups(source, hook, limit, listedCount);
  if (!titleUnit) return setups;
  const createTitleSetup = (text: string, score: number): Passage =>
    createTitlePassage(selection.analysis, titleUnit, text, { score });
  const halves = splitTitle(titleUnit);
  if (halves && hook?.needsNext && getFirstUnit(hook) === titleUnit) {
    const remainder = createTitleSetup(halves[1], TITLE_SCORES.remainder);
    const extended = setups.map((setup) =>
      joinPassages(remainder, { ...setup, score: setup.score - TITLE_SCORES.remainder })
    );
    return [remainder, ...extended.filter(({ size }) => isWithinLimit(size, limit))];
  }
  // A title that is too long for the hook may state the subject where no sentence does.
  const { topic } = selection.analysis;
  const isHookVague = hook
    ? hook.excerpts.every(({ unit }) => unit.kind === 'sentence')
    : countWords(topic ?? '') <= MAX_VAGUE_TOPIC_WORD_COUNT;
  const title = createTitleSetup(
    titleUnit.text,
    isHookVague && titleUnit.quality === 1
      ? TITLE_SCORES.afterVagueHook
      : TITLE_SCORES.whole
  );
  const isUsable =
    isAvailable(selection, titleUnit) &&
    keepsPromise(titleUnit, listedCount) &&
    titleUnit.size.wordCount >= MIN_TITLE_WORD_COUNT &&
    isWithinLimit(title.size, limit);
  return isUsable ? [...setups, title] : setups;
}

/** `setup` with a short later sentence that names the problem, where `limit` has space. */
export function addDiagnosis(
  { selection, outline }: ScriptSource,
  setup: Passage,
  limit: TextSize
): Passage {
  const { index } = getLastUnit(setup);
  const stems = collectStems([setup]);
  const extended = outline.introduction
    .filter(
      (unit) =>
        unit.index > index &&
        unit.index <= index + MAX_DIAGNOSIS_DISTANCE &&
        unit.kind === 'sentence' &&
        unit.isBlockEnd &&
        unit.role === 'problem' &&
        unit.dependency === 0 &&
        unit.quality === 1 &&
        !unit.isFragment &&
        unit.referenceStems.every((stem) => stems.has(stem))
    )
    .flatMap((unit) => getForms(selection, unit).slice(0, 1))
    .filter(
      (diagnosis) =>
        !diagnosis.needsPrevious && scoreExit(diagnosis, selection.analysis.units) >= 0
    )
    .map((diagnosis) => joinPassages(setup, { ...diagnosis, score: DIAGNOSIS_BONUS }))
    .find(({ size }) => isWithinLimit(size, limit));
  return extended && !setup.needsNext ? extended : setup;
}
