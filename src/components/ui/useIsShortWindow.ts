import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 500;

/** A phone in landscape, which has no height to spare, least of all while typing. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < SHORT_WINDOW_HEIGHT;
}
