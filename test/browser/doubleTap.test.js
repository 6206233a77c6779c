import { launchChromium } from '../../scripts/browser/launchChromium';
import { openApp } from '../../scripts/browser/openApp';
import { aLog, aSession, storedValues } from '../fakes/savedData';
import { userOf } from './user';

const POSES = ['Mountain', 'Chair', 'Goddess', 'Plank', 'Cobra', 'Boat'];
const stored = storedValues({
  sessions: [
    aSession(
      'Morning',
      POSES.map((name) => name.toLowerCase()),
    ),
  ],
  logs: [aLog(1), aLog(2), aLog(3)],
});

let browser;
beforeEach(async () => {
  browser = await launchChromium();
});
afterEach(() => browser.close());

describe.each([
  ['a mouse', false],
  ['a finger', true],
])('with %s, a double tap does what one tap does', (_name, hasTouch) => {
  async function open() {
    const { page } = await openApp(browser, `${process.env.APP_URL}?demo`, {
      stored,
      hasTouch,
    });
    return { page, ...userOf(page, { hasTouch }) };
  }

  test('in the editor and its picker', async () => {
    const { page, button, tap, doubleTap, see } = await open();
    const rows = () => button(/move or remove$/).allInnerTexts();
    await doubleTap(button(/^Morning/));
    await doubleTap(button('Edit session'));

    // Between them, these lie under each of the dialog's buttons.
    for (const name of POSES.slice(1, 5)) {
      await doubleTap(button(`${name}: move or remove`));
      await page.getByRole('dialog', { name }).waitFor();
      await doubleTap(button('Cancel'));
    }
    expect(await rows()).toEqual(POSES);

    for (const name of [
      'Add poses',
      /^Chair/,
      /^Warrior I /,
      'Cancel',
      /^Warrior I /,
      'Both',
      'Done',
    ]) {
      await doubleTap(button(name));
    }
    expect(await rows()).toEqual([
      ...POSES,
      'Chair',
      'Warrior I, left side',
      'Warrior I, right side',
    ]);
    await tap('Save');
    await see('Tap a pose to practise it alone');
  });

  test('on a switch, and on Skip and Previous', async () => {
    const { page, button, tap, doubleTap } = await open();
    const progress = () => page.getByTestId('progress').innerText();
    await tap(/^Morning/);
    await doubleTap(page.getByRole('switch', { name: 'Include Chair' }));
    await doubleTap(button('Start'));

    await doubleTap(button('Skip'));
    await doubleTap(button('Skip'));
    expect(await progress()).toMatch(/^3\/5/);
    await doubleTap(button('Previous'));
    expect(await progress()).toMatch(/^2\/5/);
  });

  test("on History's Delete and Retry", async () => {
    const { page, button, openTab, swipeLeft, doubleTap } = await open();
    const practices = page.getByText(/^Practice \d$/);
    await openTab('History');
    const closed = await practices.nth(1).boundingBox();
    await swipeLeft(practices.nth(1));
    await swipeLeft(practices.nth(0));
    await page.waitForFunction(
      ([node, x]) => node.getBoundingClientRect().x === x,
      [await practices.nth(1).elementHandle(), closed.x],
    );

    const freeSpace = await page.evaluateHandle(`{
      const { setItem } = Storage.prototype;
      Storage.prototype.setItem = () => { throw new Error('Full'); };
      ({ now: () => { Storage.prototype.setItem = setItem; } });
    }`);
    await doubleTap(button(/^Delete Practice 3/));
    expect(await practices.allInnerTexts()).toEqual(['Practice 2', 'Practice 1']);

    await button('Retry').waitFor();
    await freeSpace.evaluate(({ now }) => now());
    await doubleTap(button('Retry'));
    await button('Retry').waitFor({ state: 'detached' });
    expect(await page.getByRole('dialog').count()).toBe(0);
  });
});

test('neither a swipe nor the tap that closes a row opens its Summary', async () => {
  const { page } = await openApp(browser, process.env.APP_URL, {
    stored,
    hasTouch: true,
  });
  const { button, openTab, swipeLeft, swipeRight } = userOf(page);
  await openTab('History');
  await swipeRight(button(/Practice 3 /));
  const { x, y } = await page.getByText('Practice 2').boundingBox();
  await swipeLeft(button(/Practice 2 /));
  await page.touchscreen.tap(x, y);

  await button(/Practice 1 /).click();
  await page.getByRole('heading', { name: 'Summary' }).waitFor();
  expect(
    await page
      .getByText(/Practice \d/)
      .filter({ visible: true })
      .innerText(),
  ).toMatch(/^Practice 1/);
});

test('quick taps on neighbours all count, as do keys, and a double click selects a word', async () => {
  const { page } = await openApp(browser, process.env.APP_URL, { stored });
  const { button, tap, see, tapInTurn } = userOf(page);
  await tap(/^Morning/);
  await tapInTurn(await page.getByRole('switch').all(), 0);
  await see('Switch on at least one pose');

  await tap('Edit session');
  await page.getByLabel('Session name').dblclick({ position: { x: 30, y: 25 } });
  await page.keyboard.type('Dawn');
  expect(await page.getByLabel('Session name').inputValue()).toBe('Dawn');

  await tap('Add poses');
  await tap(/^Chair/);
  await page.keyboard.press('Enter');
  await page.keyboard.press('Enter');
  await tap('Done');
  expect(await button('Chair: move or remove').count()).toBe(3);
});
