import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { MAX_SOURCE_LENGTH } from '@/engine';
import { tw } from '@/lib/tw';
import { useDraftStore } from '@/stores';

const WARNING_LENGTH = MAX_SOURCE_LENGTH * 0.9;

export function CharacterCount(): ReactNode {
  const { t } = useTranslation('create');
  const count = useDraftStore((state) => state.content.sourceText.length);
  return (
    <Text
      variant="caption"
      color={count >= WARNING_LENGTH ? COLORS.warning : COLORS.muted}
      style={tw`ml-auto`}
    >
      {t('source.count', { count, limit: MAX_SOURCE_LENGTH })}
    </Text>
  );
}
