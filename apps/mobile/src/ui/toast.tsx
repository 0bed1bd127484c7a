import type { ReactNode } from 'react';
import type { Action } from './action';
import { atom, useAtom, useSetAtom } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { classes } from './classes';
import { feelSuccess } from './haptics';
import { Icon } from './icon';
import { useIsTextLarge } from './room';
import { Text } from './text';
import { FLOATING } from './theme';

const BRIEF_MS = 2500;
const LONG_MS = 8000;
const ICONS = { ok: CircleCheck, warn: TriangleAlert, danger: CircleAlert };
const styles = StyleSheet.create({
  touchChildren: { pointerEvents: 'box-none' },
  touchNothing: { pointerEvents: 'none' },
});

interface ToastOptions {
  tone?: keyof typeof ICONS;
  /** Whether it goes soon. A success with no action does so by default. */
  brief?: boolean;
  action?: { label: string; onPress: Action };
}

const toastAtom = atom<ToastOptions & { message: string } | null>(null);

/** Returns the function that shows a short message. By default it is a success. */
export function useToast(): (message: string, options?: ToastOptions) => void {
  const setToast = useSetAtom(toastAtom);
  return useCallback((message, options) => {
    feelSuccess();
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message, ...options });
  }, [setToast]);
}

/** Sits at the top, where neither the keyboard nor a sheet covers it, and clear of Back. */
export function ToastHost(): ReactNode {
  const [toast, setToast] = useAtom(toastAtom);
  const { top, left, right } = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();
  const { tone = 'ok', action, brief = tone === 'ok' && !action } = toast ?? {};
  const shownMs = brief ? BRIEF_MS : LONG_MS;

  useEffect(() => {
    const timer = toast ? setTimeout(setToast, shownMs, null) : undefined;
    return () => clearTimeout(timer);
  }, [toast, setToast, shownMs]);

  if (!toast) {
    return null;
  }
  return (
    <View
      className="absolute left-14 right-2 items-center"
      style={[
        { top: top + 4, marginLeft: left, marginRight: right },
        action ? styles.touchChildren : styles.touchNothing,
      ]}
    >
      <View
        role="status"
        className={classes(
          'max-w-full rounded-3xl bg-float',
          isTextLarge ? 'items-end' : 'flex-row items-center',
        )}
        style={FLOATING}
      >
        <View className="min-h-12 max-w-full shrink flex-row items-center pl-4">
          <Icon icon={ICONS[tone]} tone={tone} size={18} />
          <Text
            variant={action || isTextLarge ? 'detail' : 'body'}
            tone="ink"
            maxFontSizeMultiplier={1.3}
            className={classes('shrink py-3 pl-2.5', (!action || isTextLarge) && 'pr-4')}
          >
            {toast.message}
          </Text>
        </View>
        {action && (
          <Button
            variant="plain"
            label={action.label}
            onPress={() => {
              setToast(null);
              return action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}
