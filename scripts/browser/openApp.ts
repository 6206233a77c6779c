import type { Browser, BrowserContextOptions } from 'playwright-core';
import { speakingMs } from '../../dev/speakingMs';

/** As text, so that no compiler's helpers end up in what the page has to run. */
const HAND_IN_RECORDING_VOICE = `window.standIns = {
  voice: {
    speak: (text, rate) => hear(text, rate),
    chime: () => hear('(chime)', 1),
    stop() {},
  },
};`;

const HIDE_DEV_BAR = `addEventListener('DOMContentLoaded', () => {
  document.querySelector('aside').hidden = true;
});`;

/** LiteRT logs its start-up as errors, and React frowns on the ring library's markup. */
const NOT_OURS = /^(INFO|WARNING): |Invalid DOM property.*transform-origin/;

interface Options extends BrowserContextOptions {
  /** What storage holds when the app first opens. */
  stored?: Record<string, string>;
}

/** Opens the app at a phone's size, and records what it says and any errors it logs. */
export async function openApp(
  browser: Browser,
  url: string,
  { stored = {}, ...options }: Options = {},
) {
  const localStorage = Object.entries(stored).map(([name, value]) => ({ name, value }));
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    storageState: {
      cookies: [],
      origins: [{ origin: new URL(url).origin, localStorage }],
    },
    ...options,
  });
  const heard: string[] = [];
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NOT_OURS.test(message.text())) {
      errors.push(message.text());
    }
  });

  await page.exposeFunction('hear', (text: string, rate: number) => {
    heard.push(text);
    return new Promise((resolve) =>
      setTimeout(resolve, speakingMs(text, rate), true).unref(),
    );
  });
  await page.addInitScript(HAND_IN_RECORDING_VOICE + HIDE_DEV_BAR);
  await page.goto(url);
  return { page, heard, errors };
}
