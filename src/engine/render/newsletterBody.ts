import { getLeads } from '../analyze/outline/segments';
import { hasSeries } from '../analyze/outline/series';
import {
  findHeading,
  getShownKeys,
  isHeadingFree,
  isTopicSentence,
} from '../phrase/findHeading';
import {
  getOpeningLeadIns,
  getTakeawayLeadIns,
  phraseBareTakeaway,
  phraseSetup,
  phraseTakeaway,
} from '../phrase/phraseFrame';
import { phrasePassage } from '../phrase/phrasePassage';
import { canElaborate, phrasePoint } from '../phrase/phrasePoints';
import { createGeneratedSpan, joinSpans } from '../phrase/spans';
import { addCallToAction, addLeadIn, rotatePhrases, type Voice } from '../phrase/voice';
import { createPoint } from '../plan/excerpts';
import type { Excerpt, Plan, Point } from '../plan/types';
import { countWords } from '../text/countWords';
import { toHeadline } from '../text/sentenceCase';
import { NO_LIMIT } from '../text/textLimit';
import type { Section, Span, SpanOrigin } from '../types';
import { createSection } from './section';

const MAX_MERGED_WORD_COUNT = 300;
const MIN_SECTION_COUNT = 3;
export const MAX_SECTION_COUNT = 5;

function createHeadedSection(
  heading: string,
  labelOrigin: SpanOrigin,
  spans: Span[]
): Section {
  return { ...createSection(heading, spans), labelOrigin };
}

function appendParagraph(section: Section, spans: Span[]): Section {
  return {
    ...section,
    ...createSection(section.label, joinSpans([section.spans, spans], '\n')),
  };
}

function appendToLastSection(sections: Section[], spans: Span[]): Section[] {
  return [
    ...sections.slice(0, -1),
    appendParagraph(sections[sections.length - 1], spans),
  ];
}

/** One section for each point. */
function createHeadedSections(
  plan: Plan,
  voice: Voice,
  openingHeading: string
): Section[] {
  const { headings } = voice.phrases;
  const usedHeadings = new Set([openingHeading]);
  const shownKeys = getShownKeys(plan, voice);
  const pointSections = plan.points.map((point, position) => {
    const { heading, origin, excerpts } = findHeading(
      voice,
      point,
      usedHeadings,
      shownKeys
    );
    usedHeadings.add(heading);
    const spans = phrasePassage(voice, excerpts, 'paragraphs');
    const isElaboration =
      voice.request.operation === 'expand' &&
      point.lead !== null &&
      position % 2 === 0 &&
      canElaborate(point.lead, excerpts[0]);
    return createHeadedSection(
      heading,
      origin,
      isElaboration
        ? addLeadIn(voice, voice.phrases.elaborations, spans, NO_LIMIT, {
            offset: position / 2,
          })
        : spans
    );
  });
  // Two short sections with general headings read better as one.
  const sections: Section[] = [];
  for (const section of pointSections) {
    const previous = sections.at(-1);
    const isMerged =
      previous?.labelOrigin === 'generated' &&
      headings.points.includes(section.label) &&
      countWords(`${previous.text} ${section.text}`) <= MAX_MERGED_WORD_COUNT;
    if (isMerged)
      sections[sections.length - 1] = appendParagraph(previous, section.spans);
    else sections.push(section);
  }
  return sections;
}

function createPointSections(
  plan: Plan,
  voice: Voice,
  openingHeading: string
): Section[] {
  const isBare = ({ isListed, support }: Point): boolean =>
    isListed && support.length === 0;
  if (plan.points.length < MAX_SECTION_COUNT && !plan.points.some(isBare))
    return createHeadedSections(plan, voice, openingHeading);

  // A long list is one section, so that none of its items is lost.
  const isNumbered = !hasSeries(getLeads(plan.outline.segments));
  const leadPoints = plan.points.filter(({ lead }) => lead);
  const items = joinSpans(
    plan.points.map((point, position) => [
      createGeneratedSpan(
        point.lead && isNumbered ? `${leadPoints.indexOf(point) + 1}. ` : ''
      ),
      ...phrasePoint(voice, point, position, 'flowing', NO_LIMIT),
    ]),
    '\n'
  );
  const { heading } = plan.outline;
  if (heading && isHeadingFree(heading, getShownKeys(plan, voice)))
    return [createHeadedSection(heading.text, 'source', items)];
  if (voice.analysis.isEnglish)
    return [createHeadedSection(voice.phrases.headings.list, 'generated', items)];
  const [first] = createHeadedSections(plan, voice, openingHeading);
  return [{ ...first, ...createSection(first.label, items) }];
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
  const headed = findHeading(voice, createPoint(excerpts), new Set(), new Set());
  return createHeadedSection(
    headed.heading,
    headed.origin,
    phrasePassage(voice, headed.excerpts, 'paragraphs')
  );
}

function createOpeningSection(
  plan: Plan,
  voice: Voice,
  prefersSourceHeading: boolean
): Section {
  const { headings, alwaysLeadsIn } = voice.phrases;
  const setup = phraseSetup(voice, plan, 'paragraphs');
  const spans =
    alwaysLeadsIn && plan.setup.length > 0
      ? addLeadIn(voice, getOpeningLeadIns(voice, plan.setup[0]), setup, NO_LIMIT)
      : setup;
  const heading = plan.outline.introduction
    .filter(
      ({ kind, index }) => kind === 'heading' && index < (plan.setup[0]?.unit.index ?? 0)
    )
    .pop();

  if (
    heading &&
    prefersSourceHeading &&
    heading !== plan.outline.heading &&
    isHeadingFree(heading, getShownKeys(plan, voice))
  )
    return createHeadedSection(heading.text, 'source', spans);
  // A topic sentence is the best heading, unless a lead-in has to precede it.
  const [first, ...rest] = plan.setup;
  if (
    prefersSourceHeading &&
    !alwaysLeadsIn &&
    rest.length > 0 &&
    !first.isRequired &&
    isTopicSentence(first, rest)
  )
    return createHeadedSection(
      toHeadline(first.text),
      'source',
      phrasePassage(voice, rest, 'paragraphs')
    );
  return createFrameSection(
    voice,
    plan.setup,
    rotatePhrases(voice, headings.opening)[0],
    spans
  );
}

/** The takeaway has its own section, or ends the last one when it refers to it or there is no space for another. */
function addClosing(plan: Plan, voice: Voice, body: Section[]): Section[] {
  const [first] = plan.takeaway;
  const continuesBody =
    voice.request.variantIndex === 0 &&
    first?.unit.needsPrevious &&
    body.length >= MIN_SECTION_COUNT;
  if (!continuesBody && body.length === MAX_SECTION_COUNT)
    return appendToLastSection(body, phraseTakeaway(voice, plan, NO_LIMIT, false));

  const takeaway = phraseBareTakeaway(voice, plan, 'paragraphs');
  const [leadIn] = rotatePhrases(voice, getTakeawayLeadIns(voice, plan));
  const sections = continuesBody
    ? appendToLastSection(body, takeaway)
    : [...body, createFrameSection(voice, plan.takeaway, toHeadline(leadIn), takeaway)];
  return appendToLastSection(sections, addCallToAction(voice, [], NO_LIMIT) ?? []);
}

/** The opening takes the tone's heading in later variants, and where the closing has none, so that they differ. */
export function createBody(
  plan: Plan,
  voice: Voice,
  prefersSourceHeading = voice.request.variantIndex === 0
): Section[] {
  const opening = createOpeningSection(plan, voice, prefersSourceHeading);
  const sections = [opening, ...createPointSections(plan, voice, opening.label)];
  const body = addClosing(plan, voice, sections);
  return prefersSourceHeading && body.length === sections.length
    ? createBody(plan, voice, false)
    : body;
}
