import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import path from "node:path";

import type { Network } from "./network";

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };
const SCREENSHOT_DIRECTORY = path.join(__dirname, "../../../screenshots");

/** These rules are about keyboard focus and landmarks in a browser, which a phone app lacks. */
const BROWSER_ONLY_RULES = ["scrollable-region-focusable", "aria-hidden-focus", "bypass"];

export type CaptureOptions = {
  /** A taller viewport, to show all of a screen that scrolls. */
  height?: number;
};

type CaptureContext = { page: Page; network: Network; language: string };

/** Writes screenshots/<language>/<width>/<name>.png at both widths. */
export async function captureScreen(
  { page, network, language }: CaptureContext,
  name: string,
  { height }: CaptureOptions = {},
) {
  for (const viewport of [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT]) {
    await page.setViewportSize({ width: viewport.width, height: height ?? viewport.height });
    await waitUntilSettled(page, network);
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, language, String(viewport.width), `${name}.png`),
    });
  }
  await page.setViewportSize(PHONE_VIEWPORT);
  await waitUntilSettled(page, network);
  if (language === "en") {
    expect.soft(await findAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
  }
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The preview has no cross-origin frames, so axe needs no second page.
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

async function waitUntilSettled(page: Page, network: Network) {
  await expect
    .poll(network.isIdle, { message: "API requests are pending", intervals: [25] })
    .toBe(true);
  await page.evaluate(waitForStableDocument);
}

/** Runs in the page. A running timer or level meter never stops changing, hence the deadline. */
async function waitForStableDocument() {
  const stableFrameCount = 8;
  const deadline = performance.now() + 2500;
  let unchangedFrameCount = 0;
  const observer = new MutationObserver(() => (unchangedFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  await document.fonts.ready;

  while (unchangedFrameCount < stableFrameCount && performance.now() < deadline) {
    await new Promise(requestAnimationFrame);
    const isAnimating = document
      .getAnimations()
      .some(
        ({ playState, effect }) =>
          playState === "running" && effect?.getTiming().iterations !== Infinity,
      );
    const isLoadingImage = Array.from(document.images).some((image) => !image.complete);
    unchangedFrameCount = isAnimating || isLoadingImage ? 0 : unchangedFrameCount + 1;
  }
  observer.disconnect();
}
