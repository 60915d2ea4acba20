import type { Scenario } from '../scenario';

export const SETTINGS_SCENARIOS: Scenario[] = [
  {
    name: 'settings',
    async run(app, capture) {
      await app.press('Settings');
      await app.getControl('Generate new key').waitFor();
      await capture('settings', { isMainScreen: true });
      await app.press('Generate new key');
      await capture('settings-new-key-confirmation');
      await app.page
        .getByRole('dialog')
        .getByRole('button', { name: /^Generate/ })
        .click();
      await capture('settings-new-key');
      await app.scrollBy(1000);
      await capture('settings-about');
      await app.press('Licences');
      await capture('licences');
      await app.press('@expo-google-fonts/literata');
      await capture('licence-text');
    },
  },
];
