import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER_POINTS } from './theme';

const TAB_BAR_POINTS = 72;

/** What lies at the bottom of the screen: the floating tab bar, a footer, or only the home bar. */
export const BottomEdgeContext = createContext<'tab-bar' | 'footer' | 'home-bar'>('home-bar');

/** The padding that lets the end of a list scroll clear of whatever covers the bottom. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  const covered = { 'tab-bar': bottom + TAB_BAR_POINTS, 'footer': 0, 'home-bar': bottom };
  return covered[use(BottomEdgeContext)] + GUTTER_POINTS;
}
