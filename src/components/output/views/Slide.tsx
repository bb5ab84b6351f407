import { LinearGradient } from 'expo-linear-gradient';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';

import { Text } from '@/components/ui';
import type { CarouselTheme } from '@/constants/carouselThemes';
import { SLIDE_METRICS as METRICS, type SlideLayout } from '@/lib/export';
import { tw } from '@/lib/tw';

import { InlineSpans } from '../SpanText';

interface SlideProps {
  layout: SlideLayout;
  theme: CarouselTheme;
  authorName: string;
  width: number;
}

/** A scaled copy of the PDF page, so its text ignores the system text size. */
export function Slide({ layout, theme, authorName, width }: SlideProps): ReactNode {
  const scale = width / METRICS.width;
  const getFontStyle = (fontSize: number, lineHeightRatio: number): TextStyle => ({
    fontSize: fontSize * scale,
    lineHeight: fontSize * lineHeightRatio * scale,
  });
  return (
    <LinearGradient
      testID="fixed-size-text"
      colors={theme.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{
        width,
        height: METRICS.height * scale,
        padding: METRICS.padding * scale - 1,
        gap: METRICS.gap * scale,
        borderRadius: 22 * scale,
        borderWidth: 1,
        borderColor: theme.border,
      }}
    >
      {layout.numberText ? (
        <Text
          allowFontScaling={false}
          weight="bold"
          color={theme.accent}
          style={getFontStyle(METRICS.numberFontSize, 1)}
        >
          {layout.numberText}
        </Text>
      ) : (
        <View
          style={[
            tw`rounded-full`,
            {
              width: METRICS.accentBarWidth * scale,
              height: METRICS.accentBarHeight * scale,
              backgroundColor: theme.accent,
            },
          ]}
        />
      )}
      <View style={[tw`flex-1 justify-center`, { gap: METRICS.gap * scale }]}>
        {layout.headingSpans.length > 0 && (
          <Text
            selectable
            allowFontScaling={false}
            weight="bold"
            color={theme.heading}
            style={getFontStyle(layout.headingFontSize, METRICS.headingLineHeightRatio)}
          >
            <InlineSpans spans={layout.headingSpans} />
          </Text>
        )}
        {layout.bodySpans.length > 0 && (
          <Text
            selectable
            allowFontScaling={false}
            color={theme.body}
            style={getFontStyle(layout.bodyFontSize, METRICS.bodyLineHeightRatio)}
          >
            <InlineSpans spans={layout.bodySpans} />
          </Text>
        )}
      </View>
      <View style={[tw`flex-row items-center`, { height: METRICS.footerHeight * scale }]}>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          color={theme.footer}
          style={[
            tw`flex-1`,
            getFontStyle(
              METRICS.footerFontSize,
              METRICS.footerHeight / METRICS.footerFontSize
            ),
          ]}
        >
          {authorName}
        </Text>
        {!layout.isLast && (
          <ArrowRight size={METRICS.footerHeight * scale} color={theme.footer} />
        )}
      </View>
    </LinearGradient>
  );
}
