import { launchChromium } from '../../scripts/browser/launchChromium';
import { openApp } from '../../scripts/browser/openApp';
import { aSession, storedValues } from '../fakes/savedData';

const stored = storedValues({ sessions: [aSession('Morning', ['warrior-2-left'])] });

let browser;
beforeEach(async () => {
  browser = await launchChromium();
});
afterEach(() => browser.close());

const overlap = (a, b, start, length) =>
  Math.max(
    0,
    Math.min(a[start] + a[length], b[start] + b[length]) - Math.max(a[start], b[start]),
  );

const fontSize = (text) =>
  text.evaluate((node) => parseFloat(getComputedStyle(node).fontSize));

test.each([
  { width: 390, height: 844 },
  { width: 844, height: 390 },
])(
  'at %j the whole picture is clear and keeps still, and the words are large',
  async (viewport) => {
    const { page, errors } = await openApp(browser, `${process.env.APP_URL}?demo`, {
      stored,
      viewport,
    });
    await page.getByText('Morning').click();
    await page.getByRole('button', { name: 'Start' }).click();
    await page.getByTestId('count-in').waitFor();
    const picture = await page.getByTestId('picture').boundingBox();
    const timer = page.getByRole('timer', { name: 'counting' });
    await timer.waitFor({ timeout: 60_000 });

    const panel = await page.getByTestId('panel').boundingBox();
    expect(await page.getByTestId('picture').boundingBox()).toEqual(picture);
    expect(picture.width * picture.height).toBeGreaterThan(0.95 * 390 * 520);
    expect(
      overlap(picture, panel, 'x', 'width') * overlap(picture, panel, 'y', 'height'),
    ).toBe(0);
    expect(await fontSize(page.getByTestId('cue'))).toBeGreaterThanOrEqual(32);
    expect(await fontSize(timer.getByText(/^\d+$/))).toBeGreaterThanOrEqual(56);
    expect(errors).toEqual([]);
  },
);

test('a double tap on Pause neither stops nor resumes', async () => {
  const { page } = await openApp(browser, `${process.env.APP_URL}?demo`, { stored });
  await page.getByText('Morning').click();
  await page.getByRole('button', { name: 'Start' }).click();
  await page.getByRole('button', { name: 'Pause' }).dblclick();

  expect(await page.getByText('Paused').isVisible()).toBe(true);
});
