import { useRef } from 'react';

/** Returns a runner that ignores a task while another is pending, as on a double tap. */
export function useExclusiveTask(): (task: () => Promise<void>) => Promise<void> {
  const isPendingRef = useRef(false);
  return async (task) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      await task();
    } finally {
      isPendingRef.current = false;
    }
  };
}
