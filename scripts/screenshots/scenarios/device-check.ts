import type { AppDriver } from '../../browser/app-driver';
import type { Scenario } from '../scenario';

const MODEL_URL_PATTERN = /encoder[^/]*\.onnx/;

async function openDeviceCheck(app: AppDriver): Promise<void> {
  await app.press('Settings');
  await app.press('Check this phone');
  await app.waitForText('Saves and finds a record');
}

export const DEVICE_CHECK_SCENARIOS: Scenario[] = [
  {
    name: 'device-check',
    async run(app, capture) {
      await openDeviceCheck(app);
      await capture('device-check-idle');
      await app.press('Run checks');
      await app.waitForText('Everything works');
      await capture('device-check-passed', { isMainScreen: true });
    },
  },
  {
    name: 'device-check-failure',
    expectedProblem: /Failed to load resource/,
    async run(app, capture) {
      await openDeviceCheck(app);
      // The request for the model is held, then aborted.
      await app.page.route(MODEL_URL_PATTERN, async (route) => {
        await capture('device-check-running');
        await route.abort();
      });
      await app.press('Run checks');
      await app.waitForText('1 check failed');
      await capture('device-check-failed');
    },
  },
];
