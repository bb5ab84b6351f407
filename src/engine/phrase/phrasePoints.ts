import { getPointExcerpts } from '../plan/excerpts';
import { isSelfSufficient } from '../plan/selectSegments';
import type { Excerpt, Point } from '../plan/types';
import { hasCjk } from '../text/countWords';
import { isTerminated } from '../text/sentenceCase';
import { fitsLimit, type TextSize } from '../text/textLimit';
import type { Span } from '../types';
import { isHeadline, phrasePassage, phraseText, splitPoint } from './phrasePassage';
import { getSpanText, joinSpans, markLead } from './spans';
import { addLeadIn, type Voice } from './voice';

/** `stacked`: the lead has its own line. `flowing`: only a heading has. `inline`: one line. */
type PointLayout = 'stacked' | 'flowing' | 'inline';

const CONNECTOR_INTERVAL = 3;
const MAX_CONNECTOR_COUNT = 3;

/** Only some points get a connector: every third, from `firstPosition`. */
function getConnectorOffset(position: number, firstPosition: number): number | null {
  const offset = (position - firstPosition) / CONNECTOR_INTERVAL;
  return Number.isInteger(offset) && offset >= 0 && offset < MAX_CONNECTOR_COUNT
    ? offset
    : null;
}

/** True when a connector such as "In more detail:" can come between `lead` and `support`. */
export function canElaborate(lead: Excerpt, { unit }: Excerpt): boolean {
  const isStatement = !unit.isImperative && !unit.isQuestion && !unit.isFragment;
  return (
    unit !== lead.unit &&
    !lead.unit.isQuestion &&
    isStatement &&
    !unit.isReversal &&
    !unit.needsNext
  );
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
    const mark = hasCjk(lead.text) ? '：' : hasColon ? ' —' : ':';
    leadSpans = markLead(phraseText(voice, lead, lead.text + mark));
  }
  const separator = hasOwnLine ? '\n' : hasCjk(lead.text.slice(-2)) ? '' : ' ';
  const plain = joinSpans([leadSpans, supportSpans], separator);

  const isElaborated =
    point.lead && !/[:—]$/.test(getSpanText(leadSpans)) && canElaborate(lead, support[0]);
  if (elaborationOffset === null || !isElaborated) return plain;
  const elaborated = joinSpans(
    [
      leadSpans,
      addLeadIn(voice, voice.phrases.elaborations, supportSpans, limit, {
        offset: elaborationOffset,
      }),
    ],
    separator
  );
  return fitsLimit(getSpanText(elaborated), limit) ? elaborated : plain;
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
  const spans = phraseWithLead(
    voice,
    point,
    layout,
    addsConnectors ? getConnectorOffset(position, 0) : null,
    limit
  );
  const transitionOffset = getConnectorOffset(position, 2);
  const [{ unit }] = getPointExcerpts(point);
  const takesTransition =
    (addsConnectors || operation === 'rewrite') &&
    !point.lead &&
    layout !== 'stacked' &&
    point.pool.length > 0 &&
    !unit.isNarrative &&
    !unit.needsPrevious;
  return takesTransition && transitionOffset !== null
    ? addLeadIn(voice, voice.phrases.transitions, spans, limit, {
        offset: transitionOffset,
      })
    : spans;
}
