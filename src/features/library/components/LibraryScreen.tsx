import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import {
  FadingViewport,
  Screen,
  TabHeader,
  useTabBarClearance,
} from '@/components/navigation';
import { useDeleteOutput } from '@/components/output';
import { useToastInset } from '@/components/toast';
import { Banner, ChipRow, Text, type OptionItem } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { FORMATS, type Format } from '@/engine';
import { tw } from '@/lib/tw';
import { MAX_OUTPUT_COUNT } from '@/storage';
import { selectOutputCount, useLibraryStore } from '@/stores';

import { useCurrentTime } from '../hooks/useCurrentTime';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { searchOutputs } from '../search/searchOutputs';
import { LibraryEmptyState } from './LibraryEmptyState';
import { OutputRow } from './OutputRow';
import { SearchField } from './SearchField';

const SEARCH_DEBOUNCE_MS = 250;

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const isReady = useLibraryStore((state) => state.status === 'ready');
  const outputs = useLibraryStore((state) => state.outputs);
  const unreadableIds = useLibraryStore((state) => state.unreadableIds);
  const outputCount = useLibraryStore(selectOutputCount);
  const deleteOutput = useDeleteOutput();
  const currentTimeMs = useCurrentTime();
  const tabBarClearance = useTabBarClearance();
  useToastInset(tabBarClearance);

  const [typedQuery, setTypedQuery] = useState('');
  const [formatFilter, setFormatFilter] = useState<Format | 'all'>('all');
  const query = useDebouncedValue(typedQuery.trim(), SEARCH_DEBOUNCE_MS);
  const results = useMemo(() => searchOutputs(outputs, query), [outputs, query]);
  const groups = FORMATS.map((format) => ({
    key: format,
    data: results.filter(({ output }) => output.format === format),
  }));
  const visibleGroups = groups.filter(
    ({ key, data }) =>
      isReady && data.length > 0 && (formatFilter === 'all' || formatFilter === key)
  );
  const filterItems: OptionItem<Format | 'all'>[] = [
    { value: 'all', label: t('filter.all'), count: results.length },
    ...groups.map(({ key, data }) => ({
      value: key,
      label: t(`common:shortFormat.${key}`),
      count: data.length,
    })),
  ];

  function clearSearch(): void {
    setTypedQuery('');
    setFormatFilter('all');
  }

  return (
    <Screen>
      <TabHeader
        title={t('common:tab.library')}
        trailing={
          isReady && (
            <Text
              variant="caption"
              color={outputCount >= MAX_OUTPUT_COUNT ? COLORS.warning : COLORS.muted}
            >
              {t('common:outputCount', { count: outputCount, limit: MAX_OUTPUT_COUNT })}
            </Text>
          )
        }
      />
      {isReady && outputs.length > 0 && (
        <View style={tw`gap-3 px-4 pb-1 pt-2`}>
          <SearchField query={typedQuery} onChangeQuery={setTypedQuery} />
          <ChipRow<Format | 'all'>
            label={t('filter.label')}
            items={filterItems}
            selectedValue={formatFilter}
            onSelect={setFormatFilter}
          />
        </View>
      )}
      <FadingViewport bottomFadeHeight={tabBarClearance}>
        <SectionList
          sections={visibleGroups}
          keyExtractor={({ output }) => output.id}
          renderItem={({ item }) => (
            <OutputRow {...item} currentTimeMs={currentTimeMs} onDelete={deleteOutput} />
          )}
          renderSectionHeader={({ section: { key, data } }) => (
            <Text
              role="heading"
              variant="overline"
              color={COLORS.muted}
              style={tw`px-1 pb-2 pt-4`}
            >
              {t(`common:format.${key}`)} · {data.length}
            </Text>
          )}
          ListHeaderComponent={
            unreadableIds.length > 0 ? (
              <View style={tw`pt-3`}>
                <Banner
                  icon={TriangleAlert}
                  iconColor={COLORS.warning}
                  message={t('unreadable.message', { count: unreadableIds.length })}
                  action={{
                    label: t('unreadable.action', { count: unreadableIds.length }),
                    onPress: () => deleteOutput(unreadableIds[0]),
                  }}
                />
              </View>
            ) : null
          }
          ListEmptyComponent={
            <LibraryEmptyState
              query={query}
              formatFilter={formatFilter}
              onClearSearch={clearSearch}
            />
          }
          stickySectionHeadersEnabled={false}
          windowSize={5}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[tw`grow px-4`, { paddingBottom: tabBarClearance }]}
        />
      </FadingViewport>
    </Screen>
  );
}
