import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { ActionBar, Screen, StackHeader } from '@/components/navigation';
import { BeatTimeline } from '@/components/output';
import { Button, IconButton, Text } from '@/components/ui';
import type { Section } from '@/engine';
import { formatTimestamp } from '@/lib/formatTimestamp';
import { navigateBack } from '@/lib/navigation';
import { useServices } from '@/lib/services';
import { tw } from '@/lib/tw';

import { usePlayback } from '../hooks/usePlayback';
import { ScriptScroller } from './ScriptScroller';

export function TeleprompterScreen({ beats }: { beats: Section[] }): ReactNode {
  const { t } = useTranslation(['teleprompter', 'common']);
  const { device } = useServices();
  const durationSec = beats.at(-1)?.endSec ?? 0;
  const { elapsedSec, status, togglePause, restart } = usePlayback(durationSec);
  const currentIndex = Math.max(
    beats.findLastIndex(({ startSec = 0 }) => startSec <= elapsedSec),
    0
  );

  const countdownSec = Math.max(Math.ceil(-elapsedSec), 0);

  useEffect(() => {
    if (countdownSec > 0)
      AccessibilityInfo.announceForAccessibility(String(countdownSec));
  }, [countdownSec]);

  useEffect(() => {
    device.setKeepAwake(true);
    return () => device.setKeepAwake(false);
  }, [device]);

  return (
    <Screen>
      <StackHeader
        title={t('clock', {
          elapsed: formatTimestamp(Math.max(elapsedSec, 0)),
          duration: formatTimestamp(durationSec),
        })}
        subtitle={t(
          `status.${countdownSec > 0 && status === 'playing' ? 'countdown' : status}`
        )}
        leading={
          <IconButton
            variant="raised"
            icon={X}
            label={t('common:close')}
            onPress={navigateBack}
          />
        }
      />
      <View style={tw`flex-row px-4 py-3`}>
        <BeatTimeline beats={beats} elapsedSec={elapsedSec} />
      </View>
      <View style={tw`flex-1`}>
        <ScriptScroller
          beats={beats}
          currentIndex={currentIndex}
          elapsedSec={elapsedSec}
        />
        {countdownSec > 0 && (
          <View
            testID="fixed-size-text"
            style={tw`absolute inset-x-0 top-0 h-[28%] items-center justify-center`}
          >
            <Text
              role="timer"

              weight="bold"
              allowFontScaling={false}
              isTabular
              style={tw`text-[80px] leading-[88px]`}
            >
              {countdownSec}
            </Text>
          </View>
        )}
      </View>
      <ActionBar>
        {status === 'finished' ? (
          <Button
            variant="primary"
            icon={RotateCcw}
            label={t('again')}
            onPress={restart}
            style={tw`my-[7px]`}
          />
        ) : (
          <View style={tw`flex-row items-center justify-center gap-6 pr-17`}>
            <IconButton
              variant="raised"
              icon={RotateCcw}
              label={t('restart')}
              onPress={restart}
            />
            <IconButton
              variant="primary"
              icon={status === 'playing' ? Pause : Play}
              label={t(status === 'playing' ? 'pause' : 'resume')}
              onPress={togglePause}
            />
          </View>
        )}
      </ActionBar>
    </Screen>
  );
}
