import { readFileSync } from 'node:fs';
import { standingBody } from '../../dev/body';
import { launchChromium } from '../../scripts/browser/launchChromium';
import { openApp } from '../../scripts/browser/openApp';
import { POSES } from '../../src/poses/library';
import { LINES, tipText } from '../../src/practice/lines';
import { aSession, storedValues } from '../fakes/savedData';
import { driveCamera } from './driveCamera';
import { userOf } from './user';

const FRAME = { width: 640, height: 480 };
const longest = { poseId: 'standing-forward-fold', durationOverrideSec: 300 };
const stored = storedValues({
  sessions: [aSession('Morning', [longest])],
  settings: { speed: 0.5, voiceOn: false },
});

const linesOf = ({ stance, wayIn, otherSide, caution, wayOut, gentle, cues }) => [
  stance.line,
  ...wayIn,
  otherSide,
  caution?.line,
  wayOut,
  gentle && `Or ${gentle.line}`,
  ...cues.map(({ text }) => tipText(text)),
];
const everyLine = [
  ...new Set([
    ...Object.values(LINES).map(({ text }) => text),
    ...POSES.flatMap(linesOf),
  ]),
].filter(Boolean);

const gapBetween = (a, b) =>
  Math.max(
    a.x - b.x - b.width,
    b.x - a.x - a.width,
    a.y - b.y - b.height,
    b.y - a.y - a.height,
  );

const leastGap = (boxes) =>
  Math.min(...boxes.flatMap((a, at) => boxes.slice(at + 1).map((b) => gapBetween(a, b))));

const boxesOf = (...parts) => Promise.all(parts.map((part) => part.boundingBox()));

/** So that what fits doesn't depend on the fonts that this computer happens to have. */
async function addAndroidFont(page) {
  for (const weight of [400, 600, 700]) {
    const file = require.resolve(
      `@fontsource/roboto/files/roboto-latin-${weight}-normal.woff2`,
    );
    const source = `url(data:font/woff2;base64,${readFileSync(file, 'base64')})`;
    await page.evaluate(
      `new FontFace('Roboto', '${source}', { weight: ${weight} }).load().then((face) => void document.fonts.add(face))`,
    );
  }
}

let browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

describe.each([
  { width: 320, height: 568 },
  { width: 360, height: 640 },
  { width: 568, height: 320 },
])('at %j', (viewport) => {
  let page, user, show;
  beforeAll(async () => {
    ({ page } = await openApp(browser, `${process.env.APP_URL}?demo`, {
      stored,
      viewport,
    }));
    user = userOf(page);
    show = await driveCamera(page, FRAME);
    await addAndroidFont(page);
    await page.getByText('Morning').click();
    await user.tap('Start');
    await show(standingBody(FRAME), 15_000);
  });
  afterAll(() => page.close());

  test('the controls stand apart, and Stop is far from Pause', async () => {
    const boxes = await boxesOf(
      ...['Stop', 'Pause', 'Previous', 'Skip'].map(user.button),
    );

    expect(leastGap(boxes)).toBeGreaterThan(100);
    expect(await user.findFlaws()).toEqual([]);
  });

  test('three digits of 56 px clear the ring', async () => {
    const digits = page.getByRole('timer').getByText('600');
    const [ring, text] = await boxesOf(page.getByRole('timer'), digits);
    const offCentre = Math.abs(text.y + text.height / 2 - ring.y - ring.height / 2);
    // A digit's ink is about three quarters of its font size tall.
    const corner = Math.hypot(text.width / 2, offCentre + (0.75 * 56) / 2);

    expect(await digits.evaluate((node) => getComputedStyle(node).fontSize)).toBe('56px');
    expect(ring.width / 2 - corner).toBeGreaterThan(12);
  });

  test('no cue takes more than four lines', async () => {
    const lineCounts = await page.getByTestId('cue').evaluate((cue, lines) => {
      const copy = cue.parentNode.appendChild(cue.cloneNode());
      const counts = lines.map((line) => {
        copy.textContent = line;
        return copy.offsetHeight / parseFloat(getComputedStyle(copy).lineHeight);
      });
      copy.remove();
      return counts;
    }, everyLine);

    expect(everyLine.filter((_, at) => lineCounts[at] > 4)).toEqual([]);
    expect(Math.max(...lineCounts)).toBeGreaterThan(2);
  });

  test("the offer to skip leaves the pose's name and figure, and moves nothing", async () => {
    const figure = page.getByTestId('target-figure');
    const before = await boxesOf(page.getByTestId('picture'), figure);
    await show(standingBody(FRAME), 60_000);
    const offer = user.button('Skip this pose');

    expect(
      leastGap(await boxesOf(offer, page.getByTestId('pose-title'), figure)),
    ).toBeGreaterThan(0);
    expect(await boxesOf(page.getByTestId('picture'), figure)).toEqual(before);
  });
});
