import { useWindowDimensions } from 'react-native';
import { size, space, type } from '../../../theme';

/** Enough for the longest line on the narrowest phone. */
const CUE_LINES = 4;
/** The least that holds three digits clear of the ring. */
export const COUNTDOWN_SIZE = 128;
/** Any larger, and the small words would crowd out the cue. */
export const MAX_PANEL_TEXT_SCALE = 1.2;

const HEIGHT =
  space.xs + size.target + CUE_LINES * type.cue.lineHeight + COUNTDOWN_SIZE + space.sm;
const WIDTH = { least: 320, roomy: 375, most: 440 };
const LANDSCAPE_ASPECT = 4 / 3;

/**
 * The panel sits below the picture in portrait and beside it in landscape. Its size
 * depends on the window alone, so nothing moves when the words change.
 */
export function usePanelLayout() {
  const window = useWindowDimensions();
  const landscape = window.width > window.height;
  const spare = window.width - (landscape ? window.height * LANDSCAPE_ASPECT : 0);
  const width = Math.min(WIDTH.most, Math.max(WIDTH.least, spare));
  const isNarrow = width < WIDTH.roomy;
  const margin = isNarrow ? space.sm : space.md;
  const besideFigure = 2 * (margin + size.target) + COUNTDOWN_SIZE + 3 * space.xs;
  return {
    landscape,
    isNarrow,
    figureSize: Math.min(COUNTDOWN_SIZE, width - besideFigure),
    panel: { width, height: HEIGHT, paddingHorizontal: margin },
  };
}
