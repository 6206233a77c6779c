import { launchChromium } from '../../scripts/browser/launchChromium';
import { openApp } from '../../scripts/browser/openApp';
import { aSession, storedValues } from '../fakes/savedData';
import { userOf } from './user';

let browser;
beforeEach(async () => {
  browser = await launchChromium();
});
afterEach(() => browser.close());

/** Whether all of it comes to show, clear of whatever scrolls it, within a few seconds. */
const comesIntoView = (target) =>
  target.evaluate(
    (node) =>
      new Promise((resolve) => {
        const watch = (entries) =>
          entries.at(-1).intersectionRatio > 0.98 && resolve(true);
        new IntersectionObserver(watch, { threshold: 0.99 }).observe(node);
        setTimeout(resolve, 20_000, false);
      }),
  );

test("the safety notice's last point shows without scrolling, on small phones too", async () => {
  const { page } = await openApp(browser, process.env.APP_URL);
  for (const [width, height] of [
    [320, 568],
    [360, 640],
    [375, 667],
    [360, 740],
    [360, 820],
  ]) {
    await page.setViewportSize({ width, height });
    await page.reload();
    expect([height, await comesIntoView(page.getByText(/^You are responsible/))]).toEqual(
      [height, true],
    );
  }
});

test('a long session scrolls to the poses just added, and to a wrong time', async () => {
  const chairs = Array(10).fill('chair');
  const sessions = [aSession('Morning', [...chairs, 'boat', ...chairs])];
  const { page } = await openApp(browser, process.env.APP_URL, {
    stored: storedValues({ sessions }),
  });
  const { button, tap } = userOf(page);
  await tap(/^Morning/);
  await tap('Edit session');
  await page.getByLabel('Seconds to hold Boat').fill('4');

  for (const name of ['Add poses', /^Mountain/, 'Done']) {
    await tap(name);
  }
  expect(await comesIntoView(button('Mountain: move or remove'))).toBe(true);

  await tap('Save');
  expect(await comesIntoView(page.getByLabel('Seconds to hold Boat'))).toBe(true);
});

test('"Practise only this" comes into view under a pose at the bottom edge', async () => {
  const sessions = [aSession('Morning', [...Array(12).fill('chair'), 'boat'])];
  const { page } = await openApp(browser, process.env.APP_URL, {
    stored: storedValues({ sessions }),
  });
  const { button, tap } = userOf(page);
  await tap(/^Morning/);
  await tap(/^Boat/);
  expect(await comesIntoView(button('Practise only this'))).toBe(true);
});

test("the editor doesn't break a pose's name in two on a small phone in landscape", async () => {
  const { page } = await openApp(browser, process.env.APP_URL, {
    stored: storedValues({ sessions: [aSession('Morning', ['mountain', 'boat'])] }),
    viewport: { width: 568, height: 320 },
  });
  const { button, tap } = userOf(page);
  const heightOf = (name) =>
    button(`${name}: move or remove`)
      .getByText(name)
      .evaluate((node) => node.offsetHeight);
  await tap(/^Morning/);
  await tap('Edit session');
  expect(await heightOf('Mountain')).toBe(await heightOf('Boat'));
});
