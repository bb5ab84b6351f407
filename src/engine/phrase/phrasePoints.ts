import type { Unit } from '../analyze/types';
import { getPointExcerpts } from '../plan/excerpts';
import { isSelfSufficient } from '../plan/selectSegments';
import type { Excerpt, Point } from '../plan/types';
import { hasCjk } from '../text/countWords';
import { isTerminated } from '../text/sentenceCase';
import { fitsLimit, type TextSize } from '../text/textLimit';
import type { Span } from '../types';
import {
  isHeadline,
  phrasePassage,
  phraseText,
  phraseWithinLimit,
  splitPoint,
} from './phrasePassage';
import { joinSpans, markLead } from './spans';
import { getSpanText } from '../text/spanText';
import { addLeadIn, type Voice } from './voice';

/** `stacked`: the lead has its own line. `flowing`: only a heading has. `inline`: one line. */
type PointLayout = 'stacked' | 'flowing' | 'inline';

const CONNECTOR_INTERVAL = 3;
const MAX_CONNECTOR_COUNT = 3;
/** An opening that already links its sentence to the text before it. */
const LINKED_OPENING_PATTERN =
  /^(?:And|But|So|Or|Yet|Also|Plus|Then|Now|Next|First|Second|Third|Finally|Lastly|However|Instead|Still|Again|Because|Although|Though|Another|Here|This|That|These|Those|Yes|No,|Well|Of course|Perhaps|Speaking of|To start|For (?:example|instance)|In (?:fact|short|addition|other words|practice|the end)|\w+ly,)(?!\w)/;

/** Only some points get a connector: every third, from `firstPosition`. */
function getConnectorOffset(position: number, firstPosition: number): number | null {
  const offset = (position - firstPosition) / CONNECTOR_INTERVAL;
  return Number.isInteger(offset) && offset >= 0 && offset < MAX_CONNECTOR_COUNT
    ? offset
    : null;
}

/** False when a connector would repeat a link, a colon or a quotation mark of `excerpt`. */
function acceptsConnector({ unit, text }: Excerpt): boolean {
  return (
    !unit.isQuestion &&
    !unit.isFragment &&
    !unit.isReversal &&
    !unit.isEnumerated &&
    !unit.needsNext &&
    /^[A-Z][^:]*$/.test(text) &&
    !LINKED_OPENING_PATTERN.test(text)
  );
}

/** True when a connector such as "In more detail:" can come between `lead` and `support`. */
export function canElaborate(lead: Excerpt, support: Excerpt): boolean {
  return (
    support.unit !== lead.unit &&
    !support.text.startsWith(lead.text) &&
    !lead.unit.isQuestion &&
    !support.listRole &&
    acceptsConnector(support)
  );
}

/** A command, the author's own account and a statement are each introduced as what they are. */
function getElaborations({ phrases }: Voice, lead: Unit, unit: Unit): string[] {
  if (unit.isImperative) return phrases.adviceElaborations;
  return lead.isImperative && unit.isNarrative && unit.isFirstPerson
    ? phrases.accountElaborations
    : phrases.elaborations;
}

function phraseWithLead(
  voice: Voice,
  point: Point,
  layout: PointLayout,
  elaborationOffset: number | null,
  limit: TextSize
): Span[] {
  const { lead, support } = splitPoint(point);
  const supportSpans = phrasePassage(
    voice,
    support,
    layout === 'inline' ? 'inline' : 'lines'
  );
  if (!lead) return supportSpans;
  if (support.length === 0) return phrasePassage(voice, [lead], 'inline', 1);

  const hasOwnLine =
    layout === 'stacked' ||
    (layout === 'flowing' &&
      (isHeadline(lead) ||
        (support[0].unit.blockIndex !== lead.unit.blockIndex &&
          support[0].unit.isListItem)));
  let leadSpans = phrasePassage(voice, [lead], 'inline', 1);
  if (lead.text.endsWith(':') || (isHeadline(lead) && hasOwnLine)) {
    leadSpans = markLead(phraseText(voice, lead, lead.text));
  } else if (
    isHeadline(lead) &&
    !isTerminated(lead.text) &&
    (lead.unit.kind === 'label' || !point.isListed) &&
    !isSelfSufficient(lead.unit)
  ) {
    const hasColon = support[0].text.includes(': ') || lead.text.includes(':');
    // A spaced dash would count as a word that the plan has not budgeted.
    const mark = hasCjk(lead.text) ? '：' : hasColon ? '.' : ':';
    leadSpans = markLead(phraseText(voice, lead, lead.text + mark));
  }
  const separator = hasOwnLine ? '\n' : hasCjk(lead.text.slice(-2)) ? '' : ' ';
  const plain = joinSpans([leadSpans, supportSpans], separator);

  const isElaborated =
    point.lead && !getSpanText(leadSpans).endsWith(':') && canElaborate(lead, support[0]);
  if (elaborationOffset === null || !isElaborated) return plain;
  const elaborated = joinSpans(
    [
      leadSpans,
      addLeadIn(
        voice,
        getElaborations(voice, lead.unit, support[0].unit),
        supportSpans,
        limit,
        {
          offset: elaborationOffset,
        }
      ),
    ],
    separator
  );
  return fitsLimit(getSpanText(elaborated), limit) ? elaborated : plain;
}

/** True for a point of prose that opens a paragraph with a statement that stands alone. */
function startsNewSubject(point: Point): boolean {
  const [first] = getPointExcerpts(point);
  const { unit } = first;
  return (
    !point.lead &&
    !point.isListed &&
    unit.isBlockStart &&
    !unit.isNarrative &&
    !unit.needsPrevious &&
    first.text === unit.text &&
    acceptsConnector(first)
  );
}

/** Phrases the point at `position`, with a connector where the operation or tone adds one. */
export function phrasePoint(
  voice: Voice,
  point: Point,
  position: number,
  layout: PointLayout,
  limit: TextSize
): Span[] {
  const { operation } = voice.request;
  const addsConnectors =
    operation === 'expand' ||
    (voice.phrases.alwaysElaborates && operation !== 'summarise');
  const elaborationOffset = addsConnectors ? getConnectorOffset(position, 0) : null;
  const spans = phraseWithinLimit(voice, limit, (pointVoice) =>
    phraseWithLead(pointVoice, point, layout, elaborationOffset, limit)
  );
  const transitionOffset = getConnectorOffset(position, 2);
  // A transition may join unrelated points, so only the operations that add words use one.
  const isDue =
    transitionOffset !== null &&
    !voice.analysis.isSpeech &&
    (operation === 'expand' || operation === 'rewrite');
  return isDue && layout !== 'stacked' && startsNewSubject(point)
    ? addLeadIn(voice, voice.phrases.transitions, spans, limit, {
        offset: transitionOffset,
      })
    : spans;
}
