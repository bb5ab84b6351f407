import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, FORMAT_COLORS } from '@/constants/theme';
import type { Section } from '@/engine';
import { tw } from '@/lib/tw';

const COLOR = FORMAT_COLORS.video_script;
/** Without playback, the outer beats are the brightest. */
const BEAT_OPACITIES = [1, 0.7, 0.45, 0.7, 1];

/** The fraction of `beat` that has played at `elapsedSec`, from 0 to 1. */
export function getBeatProgress(
  { startSec = 0, endSec = 0 }: Section,
  elapsedSec: number
): number {
  return Math.min(Math.max((elapsedSec - startSec) / (endSec - startSec), 0), 1);
}

interface BeatTimelineProps {
  beats: Section[];
  /** Fills the timeline as far as this time. */
  elapsedSec?: number;
}

export function BeatTimeline({ beats, elapsedSec }: BeatTimelineProps): ReactNode {
  return (
    <View aria-hidden style={tw`h-2 min-w-40 grow flex-row gap-[3px]`}>
      {beats.map((beat, index) => (
        <View
          key={beat.label}
          style={[
            tw`overflow-hidden rounded-full`,
            {
              flex: (beat.endSec ?? 0) - (beat.startSec ?? 0),
              backgroundColor: applyOpacity(
                COLOR,
                elapsedSec === undefined ? BEAT_OPACITIES[index] : 0.25
              ),
            },
          ]}
        >
          {elapsedSec !== undefined && (
            <View
              style={[
                tw`h-full`,
                {
                  width: `${getBeatProgress(beat, elapsedSec) * 100}%`,
                  backgroundColor: COLOR,
                },
              ]}
            />
          )}
        </View>
      ))}
    </View>
  );
}
