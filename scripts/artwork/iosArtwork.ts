import { palettes } from '../../src/theme/palettes';
import { drawTree } from './drawTree';

const THEMES = [
  { name: 'light', palette: palettes.light },
  {
    name: 'dark',
    palette: palettes.dark,
    appearances: [{ appearance: 'luminosity', value: 'dark' }],
  },
];

const contents = (entries: object) =>
  `${JSON.stringify({ ...entries, info: { author: 'xcode', version: 1 } }, null, 2)}\n`;

function toColour(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => `0x${hex.slice(at, at + 2)}`);
  return { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } };
}

async function launchFigure() {
  const files: Record<string, Buffer> = {};
  const images = [];
  for (const { name, palette, appearances } of THEMES) {
    for (const scale of [2, 3]) {
      const filename = `${name}@${scale}x.png`;
      images.push({ idiom: 'universal', appearances, filename, scale: `${scale}x` });
      files[`LaunchFigure.imageset/${filename}`] = await drawTree({
        pixels: 160 * scale,
        fill: 1,
        ink: palette.primary,
      });
    }
  }
  return { ...files, 'LaunchFigure.imageset/Contents.json': contents({ images }) };
}

export const iosArtwork = async () => ({
  'AppIcon.appiconset/icon.png': await drawTree({
    pixels: 1024,
    fill: 0.78,
    ink: palettes.light.page,
    ground: palettes.light.primary,
  }),
  'AppIcon.appiconset/Contents.json': contents({
    images: [
      { idiom: 'universal', platform: 'ios', filename: 'icon.png', size: '1024x1024' },
    ],
  }),
  'Page.colorset/Contents.json': contents({
    colors: THEMES.map(({ palette, appearances }) => ({
      idiom: 'universal',
      appearances,
      color: toColour(palette.page),
    })),
  }),
  ...(await launchFigure()),
});
