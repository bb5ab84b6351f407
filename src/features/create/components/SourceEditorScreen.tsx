import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WriteFailureBanner } from '@/components/draft';
import { ActionBar, DoneButton, Screen, StackHeader } from '@/components/navigation';
import { EditorViewport } from '@/components/ui';
import { tw } from '@/lib/tw';

import { CharacterCount } from './CharacterCount';
import { ImportButtons } from './ImportButtons';
import { SourceField } from './SourceField';

export function SourceEditorScreen(): ReactNode {
  const { t } = useTranslation('create');
  return (
    <Screen>
      <StackHeader
        title={t('source.title')}
        leading={<View />}
        trailing={<DoneButton />}
      />
      <EditorViewport>
        <SourceField style={tw`flex-1`} />
      </EditorViewport>
      <ActionBar>
        <WriteFailureBanner storeName="draft" />
        <View
          style={tw`flex-row flex-wrap items-center gap-2.5 border-t border-border pt-3`}
        >
          <ImportButtons />
          <CharacterCount />
        </View>
      </ActionBar>
    </Screen>
  );
}
