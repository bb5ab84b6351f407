import FileDown from 'lucide-react-native/icons/file-down';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useOverlay } from '@/components/overlay';
import { Button, Text } from '@/components/ui';
import { CAROUSEL_THEMES, type CarouselThemeId } from '@/constants/carouselThemes';
import { COLORS } from '@/constants/theme';
import { measureSection } from '@/engine';
import { getSlideLayouts } from '@/lib/export';
import { tw } from '@/lib/tw';

import { LimitCounter } from '../LimitCounter';
import { isOverLimit } from '../outputText';
import { SectionActions } from '../SectionActions';
import type { OutputViewProps } from '../types';
import { usePublishing } from '../usePublishing';
import { PdfThemePicker } from './PdfThemePicker';
import { Slide } from './Slide';

/** A slide's maximum width, as fractions of the window's dimensions. */
const WINDOW_WIDTH_FRACTION = 0.8;
const WINDOW_HEIGHT_FRACTION = 0.38;
const SLIDE_GAP = 12;
const GUTTER = 16;

export function CarouselView(props: OutputViewProps): ReactNode {
  const { t } = useTranslation('output');
  const { output } = props;
  const { sections: slides, authorName } = output;
  const openOverlay = useOverlay();
  const { sharePdf } = usePublishing();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const [viewportWidth, setViewportWidth] = useState(windowWidth);
  const [pageIndex, setPageIndex] = useState(0);
  const [isExporting, setIsExporting] = useState(false);
  const layouts = useMemo(() => getSlideLayouts(slides), [slides]);

  const slideWidth = Math.round(
    Math.min(windowWidth * WINDOW_WIDTH_FRACTION, windowHeight * WINDOW_HEIGHT_FRACTION)
  );
  const pageWidth = slideWidth + SLIDE_GAP;
  const slideIndex = Math.min(Math.max(pageIndex, 0), slides.length - 1);

  async function exportPdf(): Promise<void> {
    const themeId = await openOverlay<CarouselThemeId>({
      kind: 'sheet',
      title: t('pdf.export'),
      renderContent: (close) => (
        <PdfThemePicker
          layout={layouts[slideIndex]}
          authorName={authorName}
          onExport={close}
        />
      ),
    });
    if (!themeId) return;
    setIsExporting(true);
    await sharePdf(output, themeId);
    setIsExporting(false);
  }

  return (
    <View style={tw`gap-4`}>
      <ScrollView
        testID="slide-pager"
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={pageWidth}
        decelerationRate="fast"
        disableIntervalMomentum
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))
        }
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        style={tw`-mx-4`}
        contentContainerStyle={{
          gap: SLIDE_GAP,
          paddingLeft: GUTTER,
          paddingRight: viewportWidth - slideWidth - GUTTER,
        }}
      >
        {layouts.map((layout, index) => (
          <Slide
            key={index}
            layout={layout}
            theme={CAROUSEL_THEMES.violet}
            authorName={authorName}
            width={slideWidth}
          />
        ))}
      </ScrollView>
      <View style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-1 pr-1`}>
        <Text variant="label" weight="semibold">
          {slides[slideIndex].label}
        </Text>
        <LimitCounter measure={measureSection('carousel', slides[slideIndex])} />
        <SectionActions
          {...props}
          sectionIndex={slideIndex}
          sectionName={t('sectionName.carousel', { number: slideIndex + 1 })}
        />
      </View>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-3`}>
        <View aria-hidden style={tw`flex-row gap-1.5`}>
          {slides.map((slide, index) => {
            const dotColor = index === slideIndex ? COLORS.primary : COLORS.outline;
            return (
              <View
                key={index}
                style={[
                  tw`h-1.5 rounded-full`,
                  index === slideIndex ? tw`w-4.5` : tw`w-1.5`,
                  {
                    backgroundColor: isOverLimit(measureSection('carousel', slide))
                      ? COLORS.error
                      : dotColor,
                  },
                ]}
              />
            );
          })}
        </View>
        <Button
          size="small"
          icon={FileDown}
          label={t(isExporting ? 'pdf.exporting' : 'pdf.export')}
          disabled={isExporting}
          onPress={exportPdf}
        />
      </View>
    </View>
  );
}
