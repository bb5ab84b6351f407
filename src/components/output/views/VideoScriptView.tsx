import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { FORMAT_COLORS } from '@/constants/theme';
import { measureSection } from '@/engine';
import { tw } from '@/lib/tw';

import { BeatTimeline } from '../BeatTimeline';
import { LimitCounter } from '../LimitCounter';
import { SectionActions } from '../SectionActions';
import { SpanText } from '../SpanText';
import type { OutputViewProps } from '../types';

export function VideoScriptView(props: OutputViewProps): ReactNode {
  const { t } = useTranslation('output');
  const beats = props.output.sections;
  return (
    <View style={tw`gap-2`}>
      <View style={tw`mb-1 flex-row flex-wrap items-center gap-3`}>
        <BeatTimeline beats={beats} />
        <Button
          size="small"
          icon={Play}
          label={t('rehearse')}
          onPress={props.onRehearse}
        />
      </View>
      {beats.map((beat, index) => (
        <View
          key={beat.label}
          style={tw`gap-2 rounded-lg border border-border bg-surface px-4 py-3`}
        >
          <View style={tw`flex-row items-center`}>
            <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-0.5`}>
              <Text
                variant="overline"
                color={FORMAT_COLORS.video_script}
                style={tw`shrink`}
              >
                {beat.label}
              </Text>
              <LimitCounter measure={measureSection('video_script', beat)} />
            </View>
            <SectionActions
              {...props}
              sectionIndex={index}
              sectionName={t('sectionName.video_script', { number: index + 1 })}
            />
          </View>
          <SpanText spans={beat.spans} variant={index === 0 ? 'lead' : 'reading'} />
        </View>
      ))}
    </View>
  );
}
