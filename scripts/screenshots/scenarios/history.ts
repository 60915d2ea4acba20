import { addSources, createCorpus, embedCorpus, exportCorpus } from '../../browser/flows';
import { replaceStoredFile } from '../../browser/storage-faults';
import { MARSH_EPUB } from '../demo-documents';
import type { Scenario } from '../scenario';
import { reviseCorpus } from './export';

export const HISTORY_SCENARIOS: Scenario[] = [
  {
    name: 'history',
    async run(app, capture) {
      await createCorpus(app, 'Field Notes');
      await app.press('History');
      await app.waitForText('No exports yet');
      await capture('history-empty', { isMainScreen: true });
      await app.goBack();

      await addSources(app, [MARSH_EPUB]);
      await embedCorpus(app);
      const firstBundle = await exportCorpus(app, 'First edition.');
      await reviseCorpus(app);
      const secondBundle = await exportCorpus(app, 'Added Hedgerows. Fixed the year on the marsh book.');
      await app.press('History');
      await app.page.getByLabel('Version 1: Verified').waitFor();
      await capture('history', { isMainScreen: true });
      await app.goBack();

      await app.page.evaluate(() => localStorage.removeItem('signing-key'));
      await app.press('Export');
      await app.press('Generate new key');
      await app.press('Generate key');
      await app.goBack();
      await exportCorpus(app, 'أُعيد توقيع المجموعة بمفتاح جديد بعد تغيير الهاتف.');
      await replaceStoredFile(app, firstBundle.name, null);
      await replaceStoredFile(app, secondBundle.name, '{}');
      await app.press('History');
      await app.page.getByLabel('Version 1: File missing').waitFor();
      await capture('history-key-change', { isMainScreen: true });
      await app.scrollBy(1_000);
      await capture('history-missing-file');

      await app.press('What changed in version 2');
      await app.press(/A Year on the Salt Marsh$/);
      await app.waitForText('This text cannot be shown');
      await capture('changes-text-unavailable');
    },
  },
];
