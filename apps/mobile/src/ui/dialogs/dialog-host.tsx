import type { ReactNode } from 'react';
import type { OpenDialog } from './open-dialogs';
import { describeError, isFailure } from '@shellhaul/model/failure';
import { useAtomValue } from 'jotai';
import { useCallback } from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CoveredContext, FailureContext } from '../action';
import { useBackButton } from '../back-button';
import { GUTTER_POINTS } from '../theme';
import { useDialogs } from './dialogs';
import { openDialogsAtom } from './open-dialogs';

const RISE_MS = 180;

interface DialogHostProps {
  children: ReactNode;
  /** Drawn over the dialogs too. */
  overlay: ReactNode;
  /** Sees each failed action first. It returns true for a failure that it shows by itself. */
  takeFailure: (error: unknown) => boolean;
}

/**
 * Shows every dialog as a sheet over `children`. It is a plain view and not a `Modal`: iOS silently
 * drops a modal, picker or share sheet that opens while another modal is shown or closing. For the
 * same reason, no screen is presented as a native modal, which would cover this.
 */
export function DialogHost({ children, overlay, takeFailure }: DialogHostProps): ReactNode {
  const dialogs = useDialogs();
  const open = useAtomValue(openDialogsAtom);

  const showFailure = useCallback((error: unknown) => {
    if (!isFailure(error, 'cancelled') && !takeFailure(error)) {
      void dialogs.tell('That did not work', describeError(error));
    }
  }, [dialogs, takeFailure]);

  return (
    <FailureContext value={showFailure}>
      <View aria-hidden={open.length > 0} collapsable={false} className="flex-1">
        <CoveredContext value={open.length > 0}>{children}</CoveredContext>
      </View>
      {open.map(dialog => (
        <SheetFrame key={dialog.id} dialog={dialog} shown={dialog === open.at(-1)} />
      ))}
      {overlay}
    </FailureContext>
  );
}

function SheetFrame({ dialog, shown }: { dialog: OpenDialog; shown: boolean }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const keyboardOpen = useKeyboardState(keyboard => keyboard.isVisible);
  useBackButton(shown, dialog.dismiss);

  return (
    <View className="absolute inset-0 bg-black/50" style={{ display: shown ? 'flex' : 'none' }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={dialog.closesOnBackdrop ? dialog.dismiss : undefined}
          style={{ flexGrow: 1, minHeight: top + 8 }}
        />
        <Animated.View entering={FadeInDown.duration(RISE_MS)} style={{ flexShrink: 1 }}>
          <View
            onAccessibilityEscape={dialog.dismiss}
            className="w-full max-w-xl shrink self-center overflow-hidden rounded-t-3xl bg-float"
            style={{ paddingBottom: Math.max(keyboardOpen ? 0 : bottom, GUTTER_POINTS) }}
          >
            {dialog.content}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}
