import {
  getSourceWordRatio,
  measureOutput,
  type Format,
  type Section,
  type SectionMeasure,
} from '@/engine';
import { i18n } from '@/lib/i18n';
import type { VariantKey } from '@/storage';

const WORDS_PER_MINUTE = 230;

const t = i18n.getFixedT(null, 'output');

/** The first line of content, which is never a label. */
export function getOutputTitle(sections: Section[]): string {
  const firstText = sections.find(({ text }) => text.trim() !== '')?.text ?? '';
  return firstText.trim().split('\n', 1)[0];
}

/** The text to publish: a post retains its number, and other sections omit their label. */
export function getPublishableText(format: Format, { label, text }: Section): string {
  return format === 'thread' ? `${label} ${text}` : text;
}

export function isOverLimit({ count, limit }: SectionMeasure): boolean {
  return limit !== null && count > limit;
}

export function describeVariant({ operation, tone, variantIndex }: VariantKey): string {
  return [
    i18n.t(`operation.${operation}`),
    i18n.t(`tone.${tone}`),
    i18n.t('variant', { number: variantIndex + 1 }),
  ].join(' · ');
}

export function describeSourceWordRatio(sections: Section[]): string {
  // Rounding down never reports 100% for an output with an added word.
  return t('sourceWordRatio', {
    percent: Math.floor(getSourceWordRatio(sections) * 100),
  });
}

export function describeOutputSize(
  format: Format,
  sections: Section[],
  length: 'short' | 'full'
): string {
  const { count, limit, unit } = measureOutput(format, sections);
  if (length === 'short' && format !== 'thread' && format !== 'carousel') {
    return t(`count.${unit}`, { count });
  }
  switch (format) {
    case 'video_script':
      return t('size.video_script', { seconds: sections.at(-1)?.endSec, count, limit });
    case 'pro_post':
      return t('size.pro_post', { count, limit });
    case 'thread':
    case 'carousel':
      return t(`size.${format}`, { count: sections.length });
    case 'newsletter':
      return t('size.newsletter', {
        count: sections.filter(({ labelOrigin }) => labelOrigin).length,
        minutes: Math.ceil(count / WORDS_PER_MINUTE),
      });
    case 'blog_outline':
      return t('size.blog_outline', {
        count: sections.filter(({ label }) => label === 'Point').length,
      });
  }
}
