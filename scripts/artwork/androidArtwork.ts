import { palettes } from '../../src/theme/palettes';
import { drawTree } from './drawTree';

const { light, dark } = palettes;

/** Android scales these down for coarser screens. */
const PIXELS_PER_DP = 4;

const colours = (named: Record<string, string>) =>
  [
    '<resources>',
    ...Object.entries(named).map(
      ([name, colour]) => `    <color name="${name}">${colour}</color>`,
    ),
    '</resources>\n',
  ].join('\n');

export const androidArtwork = async () => ({
  // A launcher may mask all but a circle 66 dp wide.
  'drawable-xxxhdpi/icon_figure.png': await drawTree({
    pixels: 108 * PIXELS_PER_DP,
    fill: 56 / 108,
    ink: light.page,
  }),
  'drawable-xxxhdpi/launch_figure.png': await drawTree({
    pixels: 160 * PIXELS_PER_DP,
    fill: 1,
    ink: light.primary,
  }),
  'values/colors.xml': colours({
    page: light.page,
    primary: light.primary,
    icon: light.primary,
  }),
  'values-night/colors.xml': colours({ page: dark.page, primary: dark.primary }),
});
