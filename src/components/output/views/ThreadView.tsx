import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { applyOpacity, COLORS, FORMAT_COLORS } from '@/constants/theme';
import { measureSection } from '@/engine';
import { tw } from '@/lib/tw';

import { LimitCounter } from '../LimitCounter';
import { getPublishableText } from '../outputText';
import { SectionActions } from '../SectionActions';
import { SpanText } from '../SpanText';
import type { OutputViewProps } from '../types';

const COLOR = FORMAT_COLORS.thread;

function PostBadge({ label, isCopied }: { label: string; isCopied: boolean }): ReactNode {
  const { t } = useTranslation('output');
  return (
    <View
      accessible
      role="img"
      aria-label={isCopied ? t('thread.copiedPost', { label }) : label}
      testID="fixed-size-text"
      style={[
        tw`size-9 items-center justify-center rounded-full`,
        { backgroundColor: isCopied ? COLOR : applyOpacity(COLOR, 0.14) },
      ]}
    >
      {isCopied ? (
        <Check size={18} strokeWidth={2.5} color={COLORS.background} />
      ) : (
        <Text
          variant="caption"
          weight="bold"
          color={COLOR}
          allowFontScaling={false}
          style={tw`text-[11px]`}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

export function ThreadView(props: OutputViewProps): ReactNode {
  const { t } = useTranslation('output');
  const { sections: posts, copiedIndexes } = props.output;
  return (
    <View>
      {posts.map((post, index) => (
        <View key={post.label} style={tw`flex-row gap-3`}>
          <View style={tw`items-center`}>
            <PostBadge label={post.label} isCopied={copiedIndexes.includes(index)} />
            {index < posts.length - 1 && (
              <View style={tw`my-1 w-0.5 flex-1 rounded-full bg-control`} />
            )}
          </View>
          <View style={tw`flex-1 gap-2.5 pb-4 pt-1.5`}>
            <SpanText spans={post.spans} />
            <View style={tw`flex-row flex-wrap items-center gap-y-3 pr-1`}>
              <LimitCounter measure={measureSection('thread', post)} ringColor={COLOR} />
              <SectionActions
                {...props}
                sectionIndex={index}
                sectionName={t('sectionName.thread', { number: index + 1 })}
                sendableText={getPublishableText('thread', post)}
              />
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}
