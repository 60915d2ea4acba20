import { writeFile } from 'node:fs/promises';
import type { BundleChunk } from '../../src/domain/bundle/bundle-schema';
import type { SourceContent } from '../../src/domain/import/source-content';
import { createCorpus } from '../../src/use-cases/corpora/create-corpus';
import { embedCorpus } from '../../src/use-cases/embedding/embed-corpus';
import { exportCorpus } from '../../src/use-cases/export/export-corpus';
import { saveExtraction } from '../../src/use-cases/extraction/save-extraction';
import { importSource } from '../../src/use-cases/import/import-source';
import { createCheckpoint } from '../../src/use-cases/jobs/job';
import { loadSourceContent } from '../../src/use-cases/sources/load-source-content';
import { withTemporaryContext } from '../cli/temporary-context';
import { openExternalFile } from '../node-adapters/node-file';

/** Takes one document through the app's use cases with their defaults, and writes its bundle to `bundlePath`. */
export function buildBundle(
  documentPath: string,
  bundlePath: string,
): Promise<{ chunks: BundleChunk[]; content: SourceContent }> {
  return withTemporaryContext(async (context) => {
    const corpusId = createCorpus(context, { title: 'Evaluation' }).id;
    const result = await importSource(context, { corpusId, file: openExternalFile(documentPath) });
    if (result.outcome !== 'imported')
      throw new Error(`Import of "${documentPath}" ended as ${result.outcome}`);
    await saveExtraction(context, { sourceId: result.source.id });
    await embedCorpus(context, corpusId);
    const { filePath } = await exportCorpus(context, { corpusId });

    const file = await context.fileStore.openFile(filePath);
    if (file === null) throw new Error(`No bundle exists at "${filePath}"`);
    const bytes = await file.readRange(0, file.byteCount);
    await writeFile(bundlePath, bytes);
    const { chunks }: { chunks: BundleChunk[] } = JSON.parse(new TextDecoder().decode(bytes));
    return { chunks, content: await loadSourceContent(context, result.source, createCheckpoint()) };
  });
}
