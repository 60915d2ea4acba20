import type { AppDriver } from './app-driver';

/**
 * Makes every checkpoint of a job yield for a long time, by advancing the clock on each read and delaying
 * zero timeouts. Returns the function that restores both.
 */
export async function slowDownJobs({ page }: AppDriver): Promise<() => Promise<void>> {
  const restoreHandle = await page.evaluateHandle(() => {
    const { setTimeout } = window;
    const { now } = Date;
    let clockOffsetMs = 0;
    Date.now = () => now() + (clockOffsetMs += 25);
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs?: number) =>
        setTimeout(handler, delayMs === 0 ? 400 : delayMs),
    });
    return () => {
      Date.now = now;
      Object.assign(window, { setTimeout });
    };
  });
  return () => restoreHandle.evaluate((restore) => restore());
}
