const DEBOUNCE_MS = 500;
const RETRY_DELAY_MS = 3000;

export interface Autosave {
  /** Marks the state as changed and writes it after the debounce. */
  schedule(): void;
  /** Writes a pending change now. Resolves to false when the write fails. */
  flush(): Promise<boolean>;
}

/** Debounces `write` and retries it until it succeeds. Every outcome goes to `onSettled`. */
export function createAutosave(
  write: () => Promise<void>,
  onSettled: (hasWriteFailed: boolean) => void
): Autosave {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isDirty = false;
  let lastWrite = Promise.resolve(true);

  function scheduleAfter(delayMs: number): void {
    isDirty = true;
    clearTimeout(timer);
    timer = setTimeout(flush, delayMs);
  }

  async function attemptWrite(): Promise<boolean> {
    try {
      await write();
    } catch {
      scheduleAfter(RETRY_DELAY_MS);
      onSettled(true);
      return false;
    }
    onSettled(false);
    return true;
  }

  function flush(): Promise<boolean> {
    if (isDirty) {
      isDirty = false;
      clearTimeout(timer);
      lastWrite = attemptWrite();
    }
    return lastWrite;
  }

  return { schedule: () => scheduleAfter(DEBOUNCE_MS), flush };
}
