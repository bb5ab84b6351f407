import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';

import { tw } from '@/lib/tw';

import { OverlayFrame } from './OverlayFrame';

export interface OverlayOptions<T> {
  kind: 'dialog' | 'sheet';
  title: string;
  renderContent(close: (result?: T) => void): ReactNode;
}

/** Resolves to the value passed to `close`, or to undefined when the user dismisses it. */
type OpenOverlay = <T = void>(options: OverlayOptions<T>) => Promise<T | undefined>;

interface OverlayEntry extends Pick<OverlayOptions<unknown>, 'kind' | 'title'> {
  id: number;
  content: ReactNode;
  dismiss(): void;
}

const OverlayContext = createContext<OpenOverlay | null>(null);

/**
 * Shows one dialog or sheet at a time, in the app's own view tree. A native `Modal` would
 * cover toasts, and iOS cannot present the share sheet while a `Modal` is closing.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [entry, setEntry] = useState<OverlayEntry | null>(null);
  const latestEntryRef = useRef<OverlayEntry | null>(null);

  const openOverlay = useCallback<OpenOverlay>(
    ({ kind, title, renderContent }) =>
      new Promise((resolve) => {
        latestEntryRef.current?.dismiss();
        const id = (latestEntryRef.current?.id ?? 0) + 1;
        const close: Parameters<typeof renderContent>[0] = (result) => {
          Keyboard.dismiss();
          setEntry((current) => (current?.id === id ? null : current));
          resolve(result);
        };
        const content = renderContent(close);
        latestEntryRef.current = { id, kind, title, content, dismiss: () => close() };
        Keyboard.dismiss();
        setEntry(latestEntryRef.current);
      }),
    []
  );

  useEffect(() => {
    if (!entry || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      entry.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [entry]);

  return (
    <OverlayContext value={openOverlay}>
      <View aria-hidden={entry !== null} collapsable={false} style={tw`flex-1`}>
        {children}
      </View>
      {entry && (
        <OverlayFrame
          key={entry.id}
          kind={entry.kind}
          title={entry.title}
          onDismiss={entry.dismiss}
        >
          {entry.content}
        </OverlayFrame>
      )}
    </OverlayContext>
  );
}

export function useOverlay(): OpenOverlay {
  const openOverlay = use(OverlayContext);
  if (!openOverlay) throw new Error('useOverlay requires an OverlayProvider ancestor');
  return openOverlay;
}
