import type { Scenario } from '../scenario';

const SQLITE_URL_PATTERN = /sqlite3\.wasm/;

export const STARTUP_SCENARIOS: Scenario[] = [
  {
    name: 'startup',
    async prepare({ page }) {
      await page.route(SQLITE_URL_PATTERN, () => {});
    },
    async run(app, capture) {
      await app.waitForText('Knowledge Base Builder');
      await capture('startup');
    },
  },
  {
    name: 'startup-failure',
    async prepare({ page }) {
      await page.addInitScript(() => {
        navigator.storage.getDirectory = () => Promise.reject(new Error('Storage is unavailable'));
      });
    },
    async run(app, capture) {
      await app.waitForText('Your library could not be opened');
      await capture('startup-failure');
    },
  },
  {
    name: 'deleted-record',
    async run(app, capture) {
      await app.page.goto('/corpus/deleted');
      await app.waitForText('This is no longer here');
      await capture('deleted-record');
    },
  },
];
