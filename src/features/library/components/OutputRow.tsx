import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { FORMAT_ICONS, getOutputTitle } from '@/components/output';
import { Control, IconTile, Text } from '@/components/ui';
import { applyOpacity, COLORS, FORMAT_COLORS } from '@/constants/theme';
import { formatRelativeDate } from '@/lib/dates';
import { tw } from '@/lib/tw';
import { useLayout } from '@/lib/useLayout';
import type { SavedOutput } from '@/storage';

import { getExcerpt, type SearchMatch, type SearchResult } from '../search/searchOutputs';

function MatchExcerpt({
  output,
  match,
}: {
  output: SavedOutput;
  match: SearchMatch;
}): ReactNode {
  const { t } = useTranslation('library');
  const { prefix, matchedText, suffix } = getExcerpt(output, match);
  const backgroundColor = applyOpacity(FORMAT_COLORS[output.format], 0.3);
  return (
    <Text
      variant="label"
      weight="regular"
      color={COLORS.secondary}
      numberOfLines={2}
      style={tw`mt-1`}
    >
      {match.field === 'sourceText' && `${t('search.inSource')} `}
      {prefix}
      <Text variant="label" weight="semibold" style={{ backgroundColor }}>
        {matchedText}
      </Text>
      {suffix}
    </Text>
  );
}

interface OutputRowProps extends SearchResult {
  currentTimeMs: number;
  onDelete(id: string): void;
}

export const OutputRow = memo(function OutputRow({
  output,
  match,
  currentTimeMs,
  onDelete,
}: OutputRowProps): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const { isCompact } = useLayout();
  const { id, format, tone, operation, sections, createdAt } = output;
  const title = getOutputTitle(sections);
  const caption = [
    t(`common:tone.${tone}`),
    t(`common:operation.${operation}`),
    formatRelativeDate(createdAt, currentTimeMs),
  ].join(' · ');

  // Screen readers reach Delete through the row's accessibility action instead.
  const renderDeleteButton = (
    _progress: unknown,
    _offset: unknown,
    row: SwipeableMethods
  ): ReactNode => (
    <View aria-hidden style={tw`pl-2`}>
      <Control
        testID="swipe-delete"
        label={t('delete.action')}
        onPress={() => {
          row.close();
          onDelete(id);
        }}
        style={tw`w-18 flex-1 items-center justify-center rounded-lg bg-error`}
      >
        <Trash size={22} color={COLORS.background} />
      </Control>
    </View>
  );

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      containerStyle={tw`mb-2`}
      childrenContainerStyle={tw`bg-background`}
    >
      <Control
        testID="output-row"
        label={`${title} ${caption}`}
        accessibilityActions={[{ name: 'delete', label: t('delete.action') }]}
        onAccessibilityAction={() => onDelete(id)}
        onLongPress={() => onDelete(id)}
        onPress={() => router.navigate({ pathname: '/saved/[id]', params: { id } })}
        style={tw`flex-row items-center gap-3 rounded-lg bg-surface p-3`}
      >
        <IconTile icon={FORMAT_ICONS[format]} size={40} color={FORMAT_COLORS[format]} />
        <View style={tw`flex-1 gap-0.5`}>
          <Text weight="medium" numberOfLines={isCompact ? 2 : 1}>
            {title}
          </Text>
          <Text variant="caption" weight="regular" color={COLORS.muted}>
            {caption}
          </Text>
          {match && <MatchExcerpt output={output} match={match} />}
        </View>
        {!isCompact && <ChevronRight size={16} color={COLORS.muted} />}
      </Control>
    </Swipeable>
  );
});
