import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, TextField } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { tw } from '@/lib/tw';
import { useLayout } from '@/lib/useLayout';

interface SearchFieldProps {
  query: string;
  onChangeQuery(query: string): void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactNode {
  const { t } = useTranslation('library');
  const { isLargeText } = useLayout();
  return (
    <View style={tw`flex-row items-center gap-2.5 rounded-full bg-raised pl-4`}>
      <Search size={18} color={COLORS.muted} />
      <TextField
        variant="body"
        role="searchbox"
        label={t('search.label')}
        placeholder={t(isLargeText ? 'search.shortLabel' : 'search.label')}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={tw`min-h-11 flex-1 py-1 pr-3`}
      />
      {query !== '' && (
        <IconButton
          icon={X}
          label={t('search.clear')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}
