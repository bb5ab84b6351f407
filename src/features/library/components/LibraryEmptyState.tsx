import Library from 'lucide-react-native/icons/library';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FORMAT_ICONS, LibraryErrorState } from '@/components/output';
import { EmptyState } from '@/components/ui';
import { FORMAT_COLORS } from '@/constants/theme';
import type { Format } from '@/engine';
import { navigateToTab } from '@/lib/navigation';
import { tw } from '@/lib/tw';
import { useDraftStore, useLibraryStore } from '@/stores';

const SKELETON_OPACITIES = [1, 0.8, 0.6, 0.4];

interface LibraryEmptyStateProps {
  query: string;
  formatFilter: Format | 'all';
  onClearSearch(): void;
}

/** Explains why the list has no rows. */
export function LibraryEmptyState({
  query,
  formatFilter,
  onClearSearch,
}: LibraryEmptyStateProps): ReactNode {
  const { t } = useTranslation('library');
  const status = useLibraryStore((state) => state.status);
  const hasOutputs = useLibraryStore((state) => state.outputs.length > 0);
  const updateDraft = useDraftStore((state) => state.update);

  if (status === 'loading') {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('loading')}
        style={tw`gap-2 pt-4`}
      >
        {SKELETON_OPACITIES.map((opacity) => (
          <View
            key={opacity}
            style={[
              tw`flex-row items-center gap-3 rounded-lg bg-surface p-3`,
              { opacity },
            ]}
          >
            <View style={tw`size-10 rounded-md bg-control`} />
            <View style={tw`flex-1 gap-2`}>
              <View style={tw`h-3 w-4/5 rounded-full bg-control`} />
              <View style={tw`h-2.5 w-1/2 rounded-full bg-raised`} />
            </View>
          </View>
        ))}
      </View>
    );
  }
  if (status === 'failed') return <LibraryErrorState />;
  if (hasOutputs && query !== '') {
    return (
      <EmptyState
        icon={SearchX}
        title={t('noMatches.title', { query })}
        message={t(
          formatFilter === 'all' ? 'noMatches.message' : 'noMatches.filteredMessage'
        )}
        actionLabel={t('noMatches.action')}
        onAction={onClearSearch}
      />
    );
  }
  if (hasOutputs && formatFilter !== 'all') {
    return (
      <EmptyState
        icon={FORMAT_ICONS[formatFilter]}
        iconColor={FORMAT_COLORS[formatFilter]}
        title={t(`emptyFilter.title.${formatFilter}`)}
        message={t('emptyFilter.message')}
        actionLabel={t('emptyFilter.action')}
        onAction={() => {
          updateDraft({ format: formatFilter });
          navigateToTab('/');
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={Library}
      title={t('empty.title')}
      message={t('empty.message')}
      actionLabel={t('empty.action')}
      onAction={() => navigateToTab('/')}
    />
  );
}
