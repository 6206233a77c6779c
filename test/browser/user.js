import { setTimeout as sleep } from 'node:timers/promises';
import axe from 'axe-core';

const MIN_TARGET = 48;
const DOUBLE_TAP_GAP_MS = 120;

/** Drives a page as a person would, waiting on what shows and never on the clock. */
export function userOf(page, { hasTouch = false } = {}) {
  page.setDefaultTimeout(60_000);
  const button = (name) => page.getByRole('button', { name, exact: true });

  async function pressOn(target) {
    await target.hover();
    await page.mouse.down();
    return centreOf(target);
  }

  /** A list that has only just appeared ignores a press, so this presses again. */
  async function pickUp(handle, otherRow, tries = 20) {
    const spot = await pressOn(handle);
    try {
      // The other rows fade once one has been picked up.
      await page.waitForFunction(
        (node) => node.closest('[style*="opacity: 0."]'),
        otherRow,
        { timeout: 2000 },
      );
      return spot;
    } catch (error) {
      await page.mouse.up();
      return tries > 1 ? pickUp(handle, otherRow, tries - 1) : Promise.reject(error);
    }
  }

  async function swipe(target, distance) {
    const { x, y } = await pressOn(target);
    await page.mouse.move(x + distance, y, { steps: 10 });
    await page.mouse.up();
  }

  /** Like a hand, it keeps its own time however busy the page is. */
  async function tapInTurn(targets, gapMs) {
    await targets[0].click({ trial: true });
    const taps = [];
    for (const { x, y } of await Promise.all(targets.map(centreOf))) {
      taps.push(hasTouch ? page.touchscreen.tap(x, y) : page.mouse.click(x, y));
      await sleep(gapMs);
    }
    await Promise.all(taps);
  }

  return {
    button,
    tapInTurn,
    doubleTap: (target) => tapInTurn([target, target], DOUBLE_TAP_GAP_MS),
    tap: (name) => button(name).click(),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    see: (text) =>
      page.getByText(text, { exact: true }).filter({ visible: true }).waitFor(),
    swipeLeft: (target) => swipe(target, -110),
    swipeRight: (target) => swipe(target, 110),

    /** Holds the handle over the row until the row has moved out of its way. */
    async drag(handle, row) {
      const element = await row.elementHandle();
      const { x } = await pickUp(handle, element);
      const to = await centreOf(row);
      await page.mouse.move(x, to.y, { steps: 20 });
      await page.waitForFunction(
        ([node, y]) => {
          const { top, bottom } = node.getBoundingClientRect();
          return y < top || y > bottom;
        },
        [element, to.y],
      );
      await page.mouse.up();
    },

    /** Serious axe findings, small targets, and anything cut off at the sides. */
    async findFlaws() {
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate(
        "axe.run({ resultTypes: ['violations'] })",
      );
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      const small = await page
        .locator(
          '[role=button], [role=tab], [role=radio], [role=checkbox], input:not([role=switch])',
        )
        .filter({ visible: true })
        .evaluateAll(
          (nodes, min) =>
            nodes
              .filter((node) => Math.min(node.offsetWidth, node.offsetHeight) < min)
              .map((node) => `small: ${node.ariaLabel || node.innerText}`),
          MIN_TARGET,
        );
      const clipped = await page
        .getByText(/./)
        .filter({ visible: true })
        .evaluateAll((nodes) =>
          nodes
            .filter(
              (node) =>
                node.scrollWidth > node.clientWidth + 1 ||
                node.getBoundingClientRect().right > innerWidth,
            )
            .map((node) => `clipped: ${node.innerText}`),
        );
      return [...serious, ...small, ...clipped];
    },
  };
}

async function centreOf(target) {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
