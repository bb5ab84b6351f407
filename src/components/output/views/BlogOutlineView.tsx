import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { applyOpacity, COLORS, FORMAT_COLORS } from '@/constants/theme';
import { tw } from '@/lib/tw';

import { SectionActions } from '../SectionActions';
import { SpanText } from '../SpanText';
import type { OutputViewProps } from '../types';
import { FormattedCopyButtons } from './FormattedCopyButtons';

const COLOR = FORMAT_COLORS.blog_outline;

function OutlineSection({
  sectionIndex,
  ...props
}: OutputViewProps & { sectionIndex: number }): ReactNode {
  const { t } = useTranslation('output');
  const { label, spans } = props.output.sections[sectionIndex];
  const isPoint = label === 'Point';
  // The title and "Why this matters" precede point 1.
  const sectionName = isPoint
    ? t('sectionName.blog_outline', { number: sectionIndex - 1 })
    : label;
  const actions = (
    <SectionActions
      {...props}
      sectionIndex={sectionIndex}
      sectionName={sectionName}
      canCopy={false}
    />
  );

  if (label === 'Title') {
    return (
      <View style={tw`flex-row items-start gap-1`}>
        <SpanText
          spans={spans}
          variant="title"
          style={tw`flex-1 text-[24px] leading-[30px]`}
        />
        {actions}
      </View>
    );
  }
  if (isPoint) {
    return (
      <View style={tw`flex-row items-start`}>
        <Text
          aria-hidden
          variant="reading"
          weight="bold"
          color={COLOR}
          style={tw`pr-2.5`}
        >
          •
        </Text>
        <SpanText
          spans={spans}
          hasBoldLead
          color={spans[0]?.isLead ? COLORS.secondary : COLORS.primary}
          style={tw`flex-1`}
        />
        {actions}
      </View>
    );
  }
  const isCallout = label !== 'Takeaway';
  return (
    <View
      style={
        isCallout
          ? [tw`-mx-4 gap-1.5 px-4 py-3`, { backgroundColor: applyOpacity(COLOR, 0.08) }]
          : tw`gap-1.5 border-t border-border pt-4`
      }
    >
      <View style={tw`flex-row items-center`}>
        <Text variant="overline" color={COLOR} style={tw`shrink`}>
          {label}
        </Text>
        {actions}
      </View>
      <SpanText spans={spans} weight={isCallout ? 'regular' : 'semibold'} />
    </View>
  );
}

export function BlogOutlineView(props: OutputViewProps): ReactNode {
  const { sections } = props.output;
  return (
    <View style={tw`gap-3`}>
      <View style={tw`gap-4 rounded-lg border border-border bg-surface p-4`}>
        {sections.map((_, index) => (
          <OutlineSection key={index} {...props} sectionIndex={index} />
        ))}
      </View>
      <FormattedCopyButtons format="blog_outline" sections={sections} />
    </View>
  );
}
