import path from 'node:path';
import type { Page } from 'playwright-core';

const GLANCE_MS = 200;
const MAX_LOOPS = 5;

export interface Glance {
  /** Where the looping clip had got to. */
  clipSec: number;
  cue: string;
  countingIn: boolean;
  secondsLeft: number;
  /** How much of the picture's height the skeleton spans. */
  skeletonShare: number;
}

/** Runs in the page. Null once the camera has gone. */
function glance(): Glance | null {
  const video = document.querySelector('video');
  const skeleton = document.querySelector<SVGSVGElement>('[data-testid=skeleton]');
  const body = skeleton?.querySelector('path');
  return (
    video && {
      clipSec: video.currentTime,
      cue: document.querySelector('[data-testid=cue]')?.textContent ?? '',
      countingIn: document.querySelector('[data-testid=count-in]') !== null,
      secondsLeft: parseInt(document.querySelector('[role=timer]')?.ariaLabel ?? '', 10),
      skeletonShare:
        skeleton && body
          ? body.getBoundingClientRect().height / skeleton.clientHeight
          : 0,
    }
  );
}

/** Goes from first launch to Summary, photographing each cue the first time it shows. */
export async function practiseWarrior(page: Page, loopSec: number, folder: string) {
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('tab', { name: 'Poses' }).click();
  await page.getByText('Warrior II', { exact: true }).click();
  await page.getByRole('radio', { name: 'Left' }).click();
  await page.getByRole('button', { name: 'Practise this pose' }).click();
  await page.locator('video').waitFor();

  const glances: Glance[] = [];
  const photographed = new Set<string>();
  async function photograph(name: string) {
    if (!photographed.has(name)) {
      photographed.add(name);
      const file = `${String(photographed.size).padStart(2, '0')} ${name}`.replace(
        /\W+/g,
        '-',
      );
      await page.screenshot({ path: path.join(folder, `${file}.png`) });
    }
  }

  for (let seen = await page.evaluate(glance); seen; seen = await page.evaluate(glance)) {
    if (seen.clipSec > MAX_LOOPS * loopSec || seen.cue === '') {
      throw new Error('The practice stalled before the hold was complete');
    }
    glances.push({ ...seen, clipSec: seen.clipSec % loopSec });
    await photograph(seen.cue);
    await page.waitForTimeout(GLANCE_MS);
  }
  await page.getByRole('heading', { name: 'Summary' }).waitFor();
  await photograph('Summary');
  return glances;
}
