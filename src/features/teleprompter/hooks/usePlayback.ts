import { useEffect, useState } from 'react';

import { useBackgroundEffect } from '@/lib/useBackgroundEffect';

const COUNTDOWN_SEC = 3;
export const TICK_INTERVAL_MS = 100;

export interface Playback {
  /** Negative during the countdown. */
  elapsedSec: number;
  status: 'playing' | 'paused' | 'finished';
  togglePause(): void;
  restart(): void;
}

/** A clock that starts with a countdown and pauses when the app leaves the foreground. */
export function usePlayback(durationSec: number): Playback {
  const [elapsedMs, setElapsedMs] = useState(-COUNTDOWN_SEC * 1000);
  const [isPaused, setIsPaused] = useState(false);
  const elapsedSec = Math.min(elapsedMs / 1000, durationSec);
  const isFinished = elapsedSec === durationSec;
  const isRunning = !isPaused && !isFinished;

  useEffect(() => {
    if (!isRunning) return;
    // Timers fire late under load, so each tick adds the measured interval.
    let previousTickMs = performance.now();
    const timer = setInterval(() => {
      const intervalMs = performance.now() - previousTickMs;
      previousTickMs += intervalMs;
      setElapsedMs((current) => current + intervalMs);
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  useBackgroundEffect(() => setIsPaused(true));

  const activeStatus = isPaused ? 'paused' : 'playing';
  return {
    elapsedSec,
    status: isFinished ? 'finished' : activeStatus,
    togglePause: () => setIsPaused(!isPaused),
    restart() {
      setElapsedMs(-COUNTDOWN_SEC * 1000);
      setIsPaused(false);
    },
  };
}
