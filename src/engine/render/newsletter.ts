import { findHeading } from '../phrase/findHeading';
import { phraseBareTakeaway, phraseHeadline, phraseSetup } from '../phrase/phraseFrame';
import { phrasePassage } from '../phrase/phrasePassage';
import { phrasePoint } from '../phrase/phrasePoints';
import { createGeneratedSpan, createSourceSpan, joinSpans } from '../phrase/spans';
import { addCallToAction, addFollowUp, type Voice } from '../phrase/voice';
import { createPoint } from '../plan/completePlan';
import type { Excerpt, Plan, Point } from '../plan/types';
import { toHeadline } from '../text/sentenceCase';
import type { Section, Span, SpanOrigin } from '../types';
import {
  createSection,
  limitWords,
  measureWords,
  renderLabelledSection,
  type FormatDefinition,
} from './section';

const SUBJECT_LABEL = 'Subject';
const SIGN_OFF_LABEL = 'Sign-off';
const SUBJECT_LIMIT = { wordCount: 14, characterCount: 60 };
const MAX_SECTION_COUNT = 5;
const NO_LIMIT = limitWords(Infinity);

function createHeadedSection(
  heading: string,
  labelOrigin: SpanOrigin,
  spans: Span[]
): Section {
  return { ...createSection(heading, spans), labelOrigin };
}

/** A heading that reads "Subject" or "Sign-off" is still content. */
function hasRole(section: Section, label: string): boolean {
  return section.label === label && section.labelOrigin === undefined;
}

function createPointSections(plan: Plan, voice: Voice): Section[] {
  const { headings } = voice.phrases;
  const usedHeadings = new Set<string>();
  const sections = plan.points.map((point, position) => {
    const fallbackHeading = headings.points[position % headings.points.length];
    const { heading, origin, excerpts } = findHeading(
      voice,
      point,
      fallbackHeading,
      usedHeadings
    );
    usedHeadings.add(heading);
    return createHeadedSection(
      heading,
      origin,
      phrasePassage(voice, excerpts, 'paragraphs')
    );
  });
  const isBare = ({ isListed, support }: Point): boolean =>
    isListed && support.length === 0;
  if (sections.length < MAX_SECTION_COUNT && !plan.points.some(isBare)) return sections;

  // A long list is one section, so that none of its items is lost.
  const items = joinSpans(
    plan.points.map((point, position) => [
      createGeneratedSpan(`${position + 1}. `),
      ...phrasePoint(voice, point, position, 'inline', NO_LIMIT),
    ]),
    '\n'
  );
  const { heading } = plan.outline;
  const isHeadingFree =
    heading &&
    heading.quality > 0 &&
    plan.hook[0]?.unit.key !== heading.key &&
    !voice.excludedKeys.has(heading.key) &&
    heading.promisedCount === null;
  if (isHeadingFree)
    return [createHeadedSection(toHeadline(heading.text), 'source', items)];
  return [
    voice.analysis.isEnglish
      ? createHeadedSection(headings.list, 'generated', items)
      : { ...sections[0], ...createSection(sections[0].label, items) },
  ];
}

/** The opening or the closing section. In another language, its heading is the author's words. */
function createFrameSection(
  voice: Voice,
  excerpts: Excerpt[],
  heading: string,
  spans: Span[]
): Section {
  if (voice.analysis.isEnglish || excerpts.length === 0)
    return createHeadedSection(heading, 'generated', spans);
  const headed = findHeading(voice, createPoint(excerpts), heading, new Set());
  return createHeadedSection(
    headed.heading,
    headed.origin,
    phrasePassage(voice, headed.excerpts, 'paragraphs')
  );
}

function createSections(plan: Plan, voice: Voice): Section[] {
  const { headings, bridges } = voice.phrases;
  const setup = phraseSetup(voice, plan, 'paragraphs');
  const hasBridge =
    plan.setup.length === 0 ||
    (plan.setup[plan.setup.length - 1].unit.cues.has('signpost') &&
      voice.request.tone !== 'professional');
  const takeaway = phraseBareTakeaway(voice, plan, 'paragraphs');
  const body = [
    createFrameSection(
      voice,
      plan.setup,
      headings.opening,
      hasBridge ? setup : addFollowUp(voice, bridges, setup, ' ', NO_LIMIT)
    ),
    ...createPointSections(plan, voice),
  ];
  if (body.length < MAX_SECTION_COUNT) {
    body.push(createFrameSection(voice, plan.takeaway, headings.closing, takeaway));
  } else if (plan.takeaway.length > 0) {
    const last = body[body.length - 1];
    body[body.length - 1] = {
      ...last,
      ...createSection(last.label, joinSpans([last.spans, takeaway], '\n')),
    };
  }
  const closing = body[body.length - 1];
  body[body.length - 1] = {
    ...closing,
    ...createSection(
      closing.label,
      addCallToAction(voice, closing.spans, NO_LIMIT) ?? closing.spans
    ),
  };

  const name = voice.request.signOff.trim();
  const signOff = name
    ? [createGeneratedSpan('Thanks for reading,\n'), createSourceSpan(name)]
    : [createGeneratedSpan('Thanks for reading')];
  return [
    createSection(SUBJECT_LABEL, phraseHeadline(voice, plan, SUBJECT_LIMIT)),
    ...body,
    createSection(SIGN_OFF_LABEL, signOff),
  ];
}

export const NEWSLETTER: FormatDefinition = {
  budget: {
    wordCount: 330,
    hookKind: 'headline',
    hookLimit: SUBJECT_LIMIT,
    requiredHookLimit: SUBJECT_LIMIT,
    setupLimit: limitWords(130),
    pointLimit: limitWords(170),
    bodyLimit: NO_LIMIT,
    takeawayLimit: limitWords(70),
    setupWordCount: 58,
    pointWordCount: 75,
    takeawayWordCount: 40,
    minPointCount: 1,
    maxPointCount: MAX_SECTION_COUNT - 1,
    maxListedCount: 12,
    splitsSentences: false,
  },
  createSections,
  renderSection: (section) => {
    if (hasRole(section, SUBJECT_LABEL)) return `${SUBJECT_LABEL}: ${section.text}`;
    return hasRole(section, SIGN_OFF_LABEL)
      ? section.text
      : renderLabelledSection(section);
  },
  measureSection: (section) =>
    hasRole(section, SUBJECT_LABEL)
      ? {
          count: section.text.length,
          limit: SUBJECT_LIMIT.characterCount,
          unit: 'characters',
        }
      : measureWords(section.text),
};
