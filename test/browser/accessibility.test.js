import { launchChromium } from '../../scripts/browser/launchChromium';
import { openApp } from '../../scripts/browser/openApp';
import { aLog, aSession, storedValues } from '../fakes/savedData';
import { userOf } from './user';

const WIDEST_NAME = 'W'.repeat(40);
const stored = {
  ...storedValues({
    sessions: [aSession(WIDEST_NAME, ['extended-side-angle-right', 'crow'])],
    logs: [aLog(1, { sessionName: WIDEST_NAME })],
    settings: { safetyAcceptedAt: null },
  }),
  'plumbline:logs:1': 'damaged',
};

/** Each step taps a control, and then checks the screen with the given heading. */
const TOUR = [
  ['button', 'Try again', "Couldn't open all your data"],
  ['button', 'Set aside and continue', 'Safety notice'],
  ['checkbox', /^I understand/],
  ['button', 'Continue', 'Practice'],
  ['button', 'OK'],
  ['button', 'New session', 'New session'],
  ['button', 'Back'],
  ['button', /^WWW/, WIDEST_NAME],
  ['button', 'Edit session', 'Edit session'],
  ['button', 'Delete session', 'Delete this session?'],
  ['button', 'Cancel'],
  ['button', 'Add poses'],
  ['button', /^Standing Forward Fold/, 'Add poses'],
  ['button', 'Undo'],
  ['button', 'Done'],
  ['button', 'Save'],
  ['button', 'Start'],
  ['button', 'Stop', 'Summary'],
  ['button', 'Done'],
  ['tab', 'Poses', 'Poses'],
  ['button', /^Warrior I /, 'Warrior I'],
  ['button', 'Add to session…', 'Add to session'],
  ['button', /^WWW/, 'Warrior I'],
  ['button', 'Back'],
  ['tab', 'History', 'History'],
  ['button', / elapsed /, 'Summary'],
  ['button', 'Done'],
  ['tab', 'Settings', 'Settings'],
  ['switch', 'Voice', 'Settings'],
  ['button', 'Terms of use', 'Terms of use'],
  ['button', 'Third-party notices', 'Third-party notices'],
];

let browser;
beforeEach(async () => {
  browser = await launchChromium();
});
afterEach(() => browser.close());

test.each([
  ['light', { width: 320, height: 568 }],
  ['dark', { width: 844, height: 390 }],
])(
  'every screen is accessible and whole in the %s theme at %j',
  async (colorScheme, viewport) => {
    const options = { stored, colorScheme, viewport };
    const { page, errors } = await openApp(
      browser,
      `${process.env.APP_URL}?demo`,
      options,
    );
    const { findFlaws } = userOf(page);
    const flaws = [];
    for (const [role, name, heading] of TOUR) {
      await page.getByRole(role, { name, exact: true }).click();
      if (heading) {
        await page.getByRole('heading', { name: heading, exact: true }).waitFor();
        // A dialog's contrast is low while it fades in.
        await page
          .locator('[data-testid=modal-surface]:not([style*="opacity: 1"])')
          .waitFor({ state: 'detached' });
        flaws.push(...(await findFlaws()).map((flaw) => `${heading}: ${flaw}`));
      }
    }
    expect([...flaws, ...errors]).toEqual([]);
  },
  300_000,
);
