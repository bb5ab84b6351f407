import { useEffect, useState } from 'react';

import { isValidSource, MIN_SOURCE_LENGTH } from '@/engine';
import { useStores } from '@/stores';

const TYPING_PAUSE_MS = 280;

/** The source text, debounced while the user types so that no keystroke runs an analysis. */
export function useSettledSource(): string {
  const { draft } = useStores();
  const [settledText, setSettledText] = useState(draft.getState().content.sourceText);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = draft.subscribe(({ content }, { content: previousContent }) => {
      const text = content.sourceText;
      const previousText = previousContent.sourceText;
      if (text === previousText) return;
      clearTimeout(timer);
      const isTyping = Math.abs(text.length - previousText.length) < MIN_SOURCE_LENGTH;
      if (isTyping && isValidSource(text)) {
        timer = setTimeout(() => setSettledText(text), TYPING_PAUSE_MS);
      } else {
        setSettledText(text);
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [draft]);

  return settledText;
}
