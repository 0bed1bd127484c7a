import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** A phone on its side is lower than this, and a tablet is not. */
const LANDSCAPE_PHONE_POINTS = 500;
const SHORT_WINDOW_POINTS = 700;
const NARROW_POINTS = 280;

export function useIsLandscapePhone(): boolean {
  const { width, height } = useWindowDimensions();
  return height < LANDSCAPE_PHONE_POINTS && width > LANDSCAPE_PHONE_POINTS;
}

/** Whether an open keyboard leaves room for little more than what is being typed. */
export function useIsCramped(): boolean {
  const keyboardOpen = useKeyboardState(keyboard => keyboard.isVisible);
  return useWindowDimensions().height < SHORT_WINDOW_POINTS && keyboardOpen;
}

/** Whether the system's text size leaves room for only a word or two beside an icon. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_POINTS;
}
