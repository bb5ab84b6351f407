import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { OverlayActions, OverlayBody } from '@/components/overlay';
import { Button, Control, Text } from '@/components/ui';
import {
  CAROUSEL_THEME_IDS,
  CAROUSEL_THEMES,
  type CarouselThemeId,
} from '@/constants/carouselThemes';
import { COLORS } from '@/constants/theme';
import type { SlideLayout } from '@/lib/export';
import { tw } from '@/lib/tw';

import { Slide } from './Slide';

const MAX_THUMBNAIL_WIDTH = 128;
/** The sheet's margins and padding plus the frames and gaps of three thumbnails. */
const HORIZONTAL_SPACING = 96;

interface PdfThemePickerProps {
  layout: SlideLayout;
  authorName: string;
  onExport(themeId: CarouselThemeId): void;
}

export function PdfThemePicker({
  layout,
  authorName,
  onExport,
}: PdfThemePickerProps): ReactNode {
  const { t } = useTranslation('output');
  const { width } = useWindowDimensions();
  const [selectedId, setSelectedId] = useState<CarouselThemeId>(CAROUSEL_THEME_IDS[0]);
  const thumbnailWidth = Math.min(
    (width - HORIZONTAL_SPACING) / CAROUSEL_THEME_IDS.length,
    MAX_THUMBNAIL_WIDTH
  );
  return (
    <>
      <OverlayBody>
        <Text color={COLORS.secondary}>
          {t(authorName ? 'pdf.description' : 'pdf.descriptionWithoutName')}
        </Text>
        <View
          role="radiogroup"
          aria-label={t('pdf.themeGroup')}
          style={tw`flex-row justify-between`}
        >
          {CAROUSEL_THEME_IDS.map((themeId) => (
            <Control
              key={themeId}
              role="radio"
              label={t(`pdf.theme.${themeId}`)}
              aria-checked={themeId === selectedId}
              onPress={() => setSelectedId(themeId)}
              style={tw`items-center gap-1.5`}
            >
              <View
                aria-hidden
                style={[
                  tw`rounded-md border-2 p-[3px]`,
                  {
                    pointerEvents: 'none',
                    borderColor: themeId === selectedId ? COLORS.primary : COLORS.raised,
                  },
                ]}
              >
                <Slide
                  layout={layout}
                  theme={CAROUSEL_THEMES[themeId]}
                  authorName={authorName}
                  width={thumbnailWidth}
                />
              </View>
              <Text
                variant="label"
                color={themeId === selectedId ? COLORS.primary : COLORS.secondary}
              >
                {t(`pdf.theme.${themeId}`)}
              </Text>
            </Control>
          ))}
        </View>
      </OverlayBody>
      <OverlayActions>
        <Button
          style={tw`grow`}
          variant="primary"
          label={t('pdf.confirm')}
          onPress={() => onExport(selectedId)}
        />
      </OverlayActions>
    </>
  );
}
