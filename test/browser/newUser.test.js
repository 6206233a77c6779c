import { launchChromium } from '../../scripts/browser/launchChromium';
import { openApp } from '../../scripts/browser/openApp';
import { userOf } from './user';

let browser;
beforeEach(async () => {
  browser = await launchChromium();
});
afterEach(() => browser.close());

test('a new user builds a session, practises it, and finds it all after a reload', async () => {
  const { page, errors } = await openApp(browser, `${process.env.APP_URL}?demo`);
  const { button, tap, openTab, see, swipeLeft, drag, findFlaws } = userOf(page);
  const row = (title) => button(`${title}: move or remove`);

  await page.getByRole('checkbox').click();
  await tap('Continue');
  await tap('Create session');
  await page.getByLabel('Session name').fill('Morning');
  await tap('Add poses');
  for (const name of [/^Mountain/, /^Chair/, /^Warrior II /, 'Left', 'Done']) {
    await tap(name);
  }

  await drag(page.getByTestId('drag-handle').last(), row('Mountain'));
  await swipeLeft(row('Chair'));
  await tap('Remove Chair');
  await page.getByLabel('Seconds to hold Mountain').fill(' 10 ');
  await page.getByLabel('Seconds to hold Warrior II').fill('5');
  await tap('Save');
  // Hovering fails if the next row hasn't made room for the message.
  await page
    .getByText('Enter a whole number from 10 to 300')
    .hover({ position: { x: 5, y: 18 } });
  expect(await findFlaws()).toEqual([]);
  await page.getByLabel('Seconds to hold Warrior II').fill('10');
  // The second tap mustn't fall through to Start, which takes Save's place.
  await button('Save').dblclick();

  await tap('Start');
  await button('Done').waitFor({ timeout: 150_000 });
  expect(await page.getByRole('group').allInnerTexts()).toEqual([
    expect.stringMatching(
      /^Warrior II, left side\s+10 of 10 s\s+\d+(\s+To work on: .+)?$/,
    ),
    expect.stringMatching(/^Mountain\s+10 of 10 s\s+\d+(\s+To work on: .+)?$/),
  ]);
  expect(await findFlaws()).toEqual([]);
  await tap('Done');
  await openTab('History');
  const practice = button(/Morning .* 2 of 2 completed score \d+$/);
  await practice.waitFor();

  await page.reload();
  await button('Morning, 2 poses · 1 min').waitFor();
  await openTab('History');
  await swipeLeft(practice);
  await tap(/^Delete Morning/);
  await see('Your practices will appear here.');
  await page.waitForFunction(() => !Object.keys(localStorage).join().includes(':logs:'));
  expect(errors).toEqual([]);
}, 300_000);
