import path from 'node:path';
import type { Page } from 'playwright-core';
import type { PoseDefinition } from '../../src/poses/definition';
import { glance, type Glance } from './glance';
import { TIME_STAMP } from './makeFilm';

const GLANCE_MS = 200;
const STEP_MS = 60_000;
const PATIENCE_MS = 4 * 60_000;

export interface Observation extends Glance {
  /** The lines begun since the glance before. */
  said: string[];
}

async function startFromFirstLaunch(page: Page, { name, side }: PoseDefinition) {
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('tab', { name: 'Poses' }).click();
  await page.getByPlaceholder('Search poses').fill(name);
  await page.getByText(name, { exact: true }).click();
  if (side) {
    await page.getByRole('radio', { name: side }).click();
  }
  await page.getByRole('button', { name: 'Practise this pose' }).click();
  await page.locator('video').waitFor();
}

/** Goes from first launch to Summary, photographing each cue the first time it shows. */
export async function practisePose(
  { page, heard }: { page: Page; heard: string[] },
  pose: PoseDefinition,
  folder: string,
) {
  const photographed = new Set<string>();
  async function photograph(name: string) {
    if (!photographed.has(name)) {
      photographed.add(name);
      const file = `${String(photographed.size).padStart(2, '0')} ${name}`;
      await page.screenshot({
        path: path.join(folder, `${file.replace(/\W+/g, '-')}.png`),
      });
    }
  }

  page.setDefaultTimeout(STEP_MS);
  await startFromFirstLaunch(page, pose);
  const observations: Observation[] = [];
  const giveUpAt = Date.now() + PATIENCE_MS;
  let linesNoted = 0;
  while (Date.now() < giveUpAt) {
    const seen = await page.evaluate(glance, TIME_STAMP);
    if (!seen) {
      await page.getByRole('heading', { name: 'Summary' }).waitFor();
      await photograph('Summary');
      return { observations, reachedSummary: true };
    }
    observations.push({ ...seen, said: heard.slice(linesNoted) });
    linesNoted = heard.length;
    await photograph(seen.cue);
    await page.waitForTimeout(GLANCE_MS);
  }
  await photograph('Stalled');
  return { observations, reachedSummary: false };
}
