import UserRound from 'lucide-react-native/icons/user-round';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/components/ui';
import { applyOpacity, COLORS, FORMAT_COLORS } from '@/constants/theme';
import { sliceSpans } from '@/engine';
import { tw } from '@/lib/tw';

import { SectionActions } from '../SectionActions';
import { SpanText } from '../SpanText';
import type { OutputViewProps } from '../types';
import { findFoldPosition } from './feedFold';

const COLOR = FORMAT_COLORS.pro_post;

function FoldMarker(): ReactNode {
  const { t } = useTranslation('output');
  const dashedLine = (
    <View style={tw`h-0.5 min-w-3 flex-1`}>
      <Svg aria-hidden width="100%" height={2}>
        <Line
          x1={0}
          x2="100%"
          y1={1}
          y2={1}
          stroke={COLOR}
          opacity={0.5}
          strokeDasharray="3 3"
        />
      </Svg>
    </View>
  );
  return (
    <View style={tw`-my-1.5 flex-row items-center gap-2`}>
      {dashedLine}
      <Text variant="caption" color={COLOR} style={tw`shrink text-center`}>
        {t('post.fold')}
      </Text>
      {dashedLine}
    </View>
  );
}

export function ProfessionalPostView(props: OutputViewProps): ReactNode {
  const { t } = useTranslation('output');
  const { sections, body, authorName } = props.output;
  const fold = findFoldPosition(sections.map(({ text }) => text));
  return (
    <View style={tw`gap-4 rounded-lg border border-border bg-surface p-4`}>
      <View style={tw`flex-row flex-wrap items-center gap-3`}>
        <View
          style={[
            tw`size-10 items-center justify-center rounded-full`,
            { backgroundColor: applyOpacity(COLOR, 0.14) },
          ]}
        >
          <UserRound size={20} color={COLOR} />
        </View>
        <View style={tw`min-w-20 flex-1`}>
          <Text weight="semibold" numberOfLines={1}>
            {authorName || t('post.defaultAuthor')}
          </Text>
          <Text variant="caption" color={COLORS.muted}>
            {t('post.feedPreview')}
          </Text>
        </View>
        <SectionActions
          {...props}
          sectionIndex={0}
          sectionName={t('sectionName.pro_post')}
          canCopy={false}
          sendableText={body}
        />
      </View>
      {sections.map(({ spans, text }, index) => {
        const isHook = index === 0;
        if (index !== fold?.paragraphIndex)
          return <SpanText key={index} spans={spans} hasBoldLead={isHook} />;
        const visibleLength = text.slice(0, fold.offset).trimEnd().length;
        return (
          <Fragment key={index}>
            {visibleLength > 0 && (
              <SpanText
                spans={sliceSpans(spans, 0, visibleLength)}
                hasBoldLead={isHook}
              />
            )}
            <FoldMarker />
            {fold.offset < text.length && (
              <SpanText spans={sliceSpans(spans, fold.offset)} hasBoldLead={isHook} />
            )}
          </Fragment>
        );
      })}
    </View>
  );
}
