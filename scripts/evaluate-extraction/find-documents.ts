import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface EvaluatedDocument {
  /** The path relative to the evaluated directory. */
  name: string;
  path: string;
  groundTruthPath: string | null;
}

const DOCUMENT_EXTENSION = /\.(?:pdf|epub)$/i;

/**
 * Lists the documents under `directory`. A document's ground truth is the `groundTruth` of its entry in
 * manifest.json, or else NAME.paragraphs.json beside NAME.pdf.
 */
export function findDocuments(directory: string): EvaluatedDocument[] {
  const manifestPath = path.join(directory, 'manifest.json');
  const manifest: { file: string; groundTruth?: string }[] = existsSync(manifestPath)
    ? JSON.parse(readFileSync(manifestPath, 'utf8'))
    : [];
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => DOCUMENT_EXTENSION.test(name))
    .sort()
    .map((name) => {
      const groundTruthName =
        manifest.find(({ file }) => file === name)?.groundTruth ??
        name.replace(DOCUMENT_EXTENSION, '.paragraphs.json');
      const groundTruthPath = path.join(directory, groundTruthName);
      return {
        name,
        path: path.join(directory, name),
        groundTruthPath: existsSync(groundTruthPath) ? groundTruthPath : null,
      };
    });
}
