import path from 'node:path';
import type { Browser } from 'playwright-core';
import { AppDriver, PHONE_VIEWPORT } from '../browser/app-driver';
import { auditControls } from './audit-controls';
import type { Capture, Scenario } from './scenario';

const OTHER_VIEWPORTS = { narrow: { width: 320, height: 640 }, tablet: { width: 834, height: 1194 } };
// Longer than the app's animations.
const SETTLE_DELAY_MS = 450;

function createCapture({ page, problems }: AppDriver, outputDirectory: string): Capture {
  async function saveScreenshot(fileName: string): Promise<void> {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: path.join(outputDirectory, `${fileName}.png`), animations: 'disabled' });
  }

  return async (stateName, { isMainScreen = false } = {}) => {
    await saveScreenshot(`${stateName}-light`);
    problems.push(...(await auditControls(page)).map((problem) => `${stateName}: ${problem}`));
    await page.emulateMedia({ colorScheme: 'dark' });
    await saveScreenshot(`${stateName}-dark`);
    await page.emulateMedia({ colorScheme: 'light' });
    if (!isMainScreen) return;
    for (const [viewportName, viewport] of Object.entries(OTHER_VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await saveScreenshot(`${stateName}-${viewportName}`);
    }
    await page.setViewportSize(PHONE_VIEWPORT);
  };
}

/** Writes the scenario's screenshots and returns the problems that it met. */
export async function runScenario(
  browser: Browser,
  baseUrl: string,
  scenario: Scenario,
  outputDirectory: string,
): Promise<string[]> {
  const app = await AppDriver.create(browser, baseUrl);
  try {
    await scenario.prepare?.(app);
    await app.page.goto('/');
    await scenario.run(app, createCapture(app, outputDirectory));
  } catch (error) {
    app.problems.push(String(error));
    await app.page.screenshot({ path: path.join(outputDirectory, `failed-${scenario.name}.png`) });
  }
  const problems = app.problems.filter((problem) => !scenario.expectedProblem?.test(problem));
  await app.page.close();
  return problems;
}
