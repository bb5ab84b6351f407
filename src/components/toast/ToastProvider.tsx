import { useFocusEffect } from 'expo-router';
import {
  createContext,
  use,
  useCallback,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import ToastManager, { Toast } from 'toastify-react-native';

import { useServices } from '@/lib/services';
import { tw } from '@/lib/tw';

import { ToastCapsule, type ToastOptions } from './ToastCapsule';

const SHORT_DURATION_MS = 2200;
const LONG_DURATION_MS = 5000;
const TOAST_MARGIN = 8;
const MAX_TOAST_WIDTH = 420;
const GUTTER = 16;

const TOAST_CONFIG = {
  default: ({ props }: { props: ToastOptions }) => (
    <ToastCapsule key={props.message} {...props} />
  ),
};

interface ToastController {
  showToast(options: ToastOptions): void;
  setBottomInset(inset: number): void;
}

const ToastContext = createContext<ToastController | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const { device } = useServices();
  const keyboardHeight = useKeyboardState((state) =>
    state.isVisible ? state.height : 0
  );
  const sideMargin = Math.max(
    (useWindowDimensions().width - MAX_TOAST_WIDTH) / 2,
    GUTTER
  );
  const [bottomInset, setBottomInset] = useState(0);
  const [hasAction, setHasAction] = useState(false);

  const controller = useMemo<ToastController>(
    () => ({
      setBottomInset,
      showToast({ kind, message, action }) {
        const handleAction = (): void => {
          Toast.hide();
          action?.onPress();
        };
        setHasAction(action !== undefined);
        Toast.show({
          type: 'default',
          props: {
            kind,
            message,
            action: action && { ...action, onPress: handleAction },
          },
          visibilityTime:
            kind === 'success' && !action ? SHORT_DURATION_MS : LONG_DURATION_MS,
        });
        AccessibilityInfo.announceForAccessibility(message);
        if (kind !== 'info')
          device.triggerHaptic(kind === 'success' ? 'success' : 'warning');
      },
    }),
    [device]
  );

  return (
    <ToastContext value={controller}>
      {children}
      {/* ToastManager's container is touchable, so it gets touches only for an action. */}
      <View
        pointerEvents={hasAction ? 'box-none' : 'none'}
        style={[tw`absolute inset-y-0`, { left: sideMargin, right: sideMargin }]}
      >
        <ToastManager
          config={TOAST_CONFIG}
          useModal={false}
          showProgressBar={false}
          position="bottom"
          bottomOffset={keyboardHeight + bottomInset + TOAST_MARGIN}
        />
      </View>
    </ToastContext>
  );
}

function useToastController(): ToastController {
  const controller = use(ToastContext);
  if (!controller) throw new Error('useToast requires a ToastProvider ancestor');
  return controller;
}

/** Returns a function that shows and announces a toast, with the haptic for its kind. */
export function useToast(): (options: ToastOptions) => void {
  return useToastController().showToast;
}

/** Positions toasts `inset` points above the bottom edge while the screen has focus. */
export function useToastInset(inset: number): void {
  const { setBottomInset } = useToastController();
  useFocusEffect(useCallback(() => setBottomInset(inset), [setBottomInset, inset]));
}
