import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** Epoch milliseconds, updated each minute while the screen has focus. */
export function useCurrentTime(): number {
  const [currentTimeMs, setCurrentTimeMs] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const updateTime = (): void =>
        // Skipping a small difference spares the list a second render when it opens.
        setCurrentTimeMs((previousMs) =>
          Date.now() - previousMs < 1000 ? previousMs : Date.now()
        );
      updateTime();
      const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [])
  );
  return currentTimeMs;
}
