import { useWindowDimensions } from 'react-native';
import { space, type } from '../../theme';

const NARROW_WIDTH = 360;
const SIDE_PANEL_WIDTH = 340;
/** Three lines of cue above the countdown. */
const PANEL_HEIGHT = 280;

/**
 * The panel sits below the picture in portrait and beside it in landscape. Its size
 * depends on the window alone, so the picture doesn't move when the words change.
 */
export function usePanelLayout() {
  const window = useWindowDimensions();
  const landscape = window.width > window.height;
  const width = landscape ? SIDE_PANEL_WIDTH : window.width;
  const narrow = width <= NARROW_WIDTH;
  const paddingHorizontal = narrow ? space.sm : space.md;
  const minHeight = PANEL_HEIGHT + (narrow && !landscape ? type.cue.lineHeight / 2 : 0);
  return {
    flexDirection: landscape ? 'row' : 'column',
    panel: { width, minHeight, paddingHorizontal },
    contentWidth: width - 2 * paddingHorizontal,
  } as const;
}
