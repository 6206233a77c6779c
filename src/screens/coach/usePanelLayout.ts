import { useWindowDimensions } from 'react-native';
import { space } from '../../theme';

const NARROW_WIDTH = 360;
const COUNTDOWN = { min: 104, max: 140 };
/** What the cue, the pose and the buttons leave to the countdown, across and down. */
const BESIDE_COUNTDOWN = 250;
const ABOVE_COUNTDOWN = 266;

/** The heights allow for three lines of cue, and for four on a narrow phone. */
const PANELS = {
  beside: { width: 324, paddingHorizontal: space.md },
  below: { minHeight: 280, paddingHorizontal: space.md },
  narrow: { minHeight: 292, paddingHorizontal: space.sm },
};

/**
 * The panel sits below the picture in portrait and beside it in landscape. Its size
 * depends on the window alone, so the picture doesn't move when the words change.
 */
export function usePanelLayout() {
  const { width, height } = useWindowDimensions();
  const landscape = width > height;
  const room = landscape ? height - ABOVE_COUNTDOWN : width - BESIDE_COUNTDOWN;
  return {
    landscape,
    countdownSize: Math.min(COUNTDOWN.max, Math.max(COUNTDOWN.min, room)),
    panel: landscape ? PANELS.beside : PANELS[width < NARROW_WIDTH ? 'narrow' : 'below'],
  };
}
