import { useWindowDimensions } from 'react-native';

/** A phone on its side is lower than this, and a tablet is not. */
const LANDSCAPE_PHONE_POINTS = 500;

export function useIsLandscapePhone(): boolean {
  const { width, height } = useWindowDimensions();
  return height < LANDSCAPE_PHONE_POINTS && width > LANDSCAPE_PHONE_POINTS;
}
