import type { Scenario } from '../scenario';

export const SETTINGS_SCENARIOS: Scenario[] = [
  {
    name: 'settings',
    async run(app, capture) {
      await app.press('Settings');
      await app.getControl('Generate new key').waitFor();
      await capture('settings', { isMainScreen: true });
      await app.scrollBy(1000);
      await capture('settings-about');
      await app.press('Licences');
      await capture('licences');
      await app.press('@expo-google-fonts/literata');
      await capture('licence-text');
    },
  },
  {
    name: 'signing-key',
    async run(app, capture) {
      await app.press('Settings');
      await app.getControl('Share public key').waitFor();
      await app.press('Generate new key');
      await capture('signing-key-confirmation');
      await app.press('Generate key');
      await app.waitForText('Earlier keys');
      await capture('signing-key-generated');
      await app.goBack();

      await app.page.evaluate(() => localStorage.removeItem('signing-key'));
      await app.press('Settings');
      await app.waitForText('Your private key is missing');
      await capture('signing-key-missing');
    },
  },
];
