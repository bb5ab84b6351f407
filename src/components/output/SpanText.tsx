import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  Text as NativeText,
  TextInput,
  type StyleProp,
  type TextStyle,
} from 'react-native';

import { getTextStyle, Text, type TextAppearance } from '@/components/ui';
import { COLORS, FONT_FAMILIES } from '@/constants/theme';
import type { Span } from '@/engine';
import { tw } from '@/lib/tw';

/** True while generated spans are underlined. */
export const UnderlineContext = createContext(false);

const UNDERLINE_STYLE: TextStyle = {
  textDecorationLine: 'underline',
  textDecorationStyle: 'dotted',
};
const LEAD_STYLE: TextStyle = {
  fontFamily: FONT_FAMILIES.semibold,
  color: COLORS.primary,
};

interface SpansProps {
  spans: Span[];
  /** Sets lead spans in semibold. Defaults to false. */
  hasBoldLead?: boolean;
}

/** Inline content for a `Text` parent. */
export function InlineSpans({ spans, hasBoldLead = false }: SpansProps): ReactNode {
  const isUnderlined = use(UnderlineContext);
  return spans.map(({ text, origin, isLead }, index) => {
    const styles = [
      isUnderlined && origin === 'generated' && UNDERLINE_STYLE,
      hasBoldLead && isLead && LEAD_STYLE,
    ];
    return styles.some(Boolean) ? (
      <NativeText key={index} style={styles}>
        {text}
      </NativeText>
    ) : (
      text
    );
  });
}

/** Selectable output text. `variant` defaults to `reading`. */
export function SpanText({
  spans,
  hasBoldLead,
  style,
  ...appearance
}: SpansProps & TextAppearance & { style?: StyleProp<TextStyle> }): ReactNode {
  const { t } = useTranslation('output');
  const isUnderlined = use(UnderlineContext);
  const textStyle = [getTextStyle({ variant: 'reading', ...appearance }), style];
  const content = <InlineSpans spans={spans} hasBoldLead={hasBoldLead} />;

  if (spans.length === 0) {
    return <Text style={[textStyle, tw`text-muted`]}>{t('emptySection')}</Text>;
  }
  // On iOS, a selectable Text copies only as a whole. A read-only input selects a range.
  if (Platform.OS === 'ios') {
    // The input is not measured again when its children change, so a change remounts it.
    const contentKey = [isUnderlined, ...spans.map(({ text }) => text)].join('');
    return (
      <TextInput
        key={contentKey}
        multiline
        readOnly
        scrollEnabled={false}
        style={[tw`p-0`, textStyle]}
      >
        <NativeText>{content}</NativeText>
      </TextInput>
    );
  }
  return (
    <NativeText selectable style={textStyle}>
      {content}
    </NativeText>
  );
}
