import {
  createBundleChunk,
  createUnsignedBundle,
  encodeBundle,
  replaceText,
  signBundle,
} from '../../../test/fixtures/bundle-fixture';
import { addSources, createCorpus, embedCorpus, exportCorpus } from '../../browser/flows';
import { stallFileReads } from '../../browser/storage-faults';
import { HEDGEROW_EPUB, MARSH_EPUB } from '../demo-documents';
import type { Scenario } from '../scenario';

const FOREIGN_BUNDLE = createUnsignedBundle();

export const VERIFY_SCENARIOS: Scenario[] = [
  {
    name: 'verify',
    async run(app, capture) {
      async function openFile(name: string, bytes: Uint8Array, expectedText: string): Promise<void> {
        await app.chooseFiles('Choose another file', [{ name, bytes }]);
        await app.waitForText(expectedText);
      }

      await createCorpus(app, 'Field Notes', 'Coast and countryside, for the field club’s reader.');
      await addSources(app, [MARSH_EPUB, HEDGEROW_EPUB]);
      await embedCorpus(app);
      const bundle = await exportCorpus(app, 'First edition.');
      await app.press('History');
      await app.waitForText('Verified');
      await app.press('Open a bundle');
      await capture('verify-idle');

      const resumeReads = await stallFileReads(app);
      await app.chooseFiles('Choose a file', [bundle]);
      await app.waitForText('Checking the bundle');
      await capture('verify-in-progress');
      await resumeReads();
      await app.waitForText('Valid bundle');
      await capture('verify-valid', { isMainScreen: true });

      const corpus = { ...FOREIGN_BUNDLE.corpus, title: '潮間帯の野外観察ノート', changelog: '初版。' };
      await openFile(
        'notes.corpus',
        encodeBundle(signBundle({ ...FOREIGN_BUNDLE, corpus })),
        'Unknown signer',
      );
      await capture('verify-unknown-signer');

      await openFile(bundle.name, replaceText(bundle.bytes, 'First', 'Final'), 'changed after it was signed');
      await capture('verify-tampered', { isMainScreen: true });

      const chunks = [createBundleChunk({ embedding: 'AAAA' })];
      await openFile(
        'notes.corpus',
        encodeBundle(signBundle({ ...FOREIGN_BUNDLE, chunks })),
        'damaged embedding',
      );
      await capture('verify-invalid-field');
    },
  },
];
