// docs/backup-format.md describes these records.
import { type } from 'arktype';
import { bundleChunkSchema, bundleHeaderSchema, bundleSignatureSchema } from '../bundle/bundle-schema';
import { AppError } from '../errors/app-error';
import { isValidWeight } from '../weights/weights';
import { BACKUP_FORMAT } from './backup-format';

const MAX_PROBLEM_LENGTH = 200;

// The ids of a corpus and its sources become directory names, so they can hold no separator or dot.
const uuid = type(/^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
const count = type('0 <= number.integer <= 1000000000000');
const optionalCount = count.or('null');
const optionalText = type('string | null');
const sha256Hex = bundleSignatureSchema.get('fingerprint');
const utcTime = bundleHeaderSchema.get('corpus', 'createdAt');
const version = bundleHeaderSchema.get('corpus', 'version');
const citationFields = {
  citationLabel: 'string',
  title: 'string',
  authors: optionalText,
  year: 'number.integer | null',
  publisher: optionalText,
} as const;

const sourceSchema = type({
  '+': 'reject',
  id: uuid,
  ordinal: count,
  kind: "'pdf' | 'epub'",
  fileName: 'string',
  byteCount: count,
  sha256: sha256Hex,
  coverExtension: type(/^[a-z]{3,4}$/).or('null'),
  ...citationFields,
  isLabelEdited: 'boolean',
  pageCount: optionalCount,
  status: "'extracted' | 'chunked' | 'embedded' | 'error'",
  errorMessage: optionalText,
  importedAt: utcTime,
  extractionSettings: type({
    '+': 'reject',
    pageStart: optionalCount,
    pageEnd: optionalCount,
    stripHeaders: 'boolean',
    stripPageNumbers: 'boolean',
    useDetectedHeadings: 'boolean',
  }).or('null'),
});

const exportSchema = type({
  '+': 'reject',
  id: uuid,
  version,
  createdAt: utcTime,
  changelog: optionalText,
  /** The title that the file is named after. */
  fileTitle: 'string',
  byteCount: count,
  sha256: sha256Hex,
  previousSha256: sha256Hex.or('null'),
  keyFingerprint: sha256Hex,
  chunkCount: count,
});

export const manifestSchema = type({
  '+': 'reject',
  format: type.unit(BACKUP_FORMAT),
  createdAt: utcTime,
  corpus: type({
    '+': 'reject',
    id: uuid,
    title: 'string > 0',
    description: optionalText,
    createdAt: utcTime,
    updatedAt: utcTime,
    nextVersion: version,
    chunkMinWords: count,
    chunkMaxWords: count,
  }),
  sources: sourceSchema.array(),
  exports: exportSchema.array(),
  publicKeys: type({
    '+': 'reject',
    fingerprint: sha256Hex,
    publicKey: bundleSignatureSchema.get('publicKey'),
    createdAt: utcTime,
  }).array(),
  savedChecks: type({
    '+': 'reject',
    id: uuid,
    sourceId: uuid,
    query: 'string',
    mode: "'semantic' | 'hybrid'",
    anchorText: 'string',
    createdAt: utcTime,
  }).array(),
  files: type({ '+': 'reject', name: 'string', sha256: sha256Hex }).array(),
});

const sectionRecordSchema = type({
  '+': 'reject',
  type: "'section'",
  id: 'string',
  parentId: optionalText,
  ordinal: count,
  heading: 'string',
  locator: 'string',
  included: 'boolean',
  weight: type.number.narrow((weight) => isValidWeight(weight)),
});

const paragraphRecordSchema = type({
  '+': 'reject',
  type: "'paragraph'",
  id: 'string',
  ordinal: count,
  wordCount: count,
  isSubheading: 'boolean',
  isContinuation: 'boolean',
  separator: 'string',
  page: optionalCount,
  endPage: optionalCount,
  pageLabel: optionalText,
  endPageLabel: optionalText,
  pageBreaks: type({ textOffset: 'number.integer', page: count, label: 'string' }).array(),
  regions: type({ page: count, box: type(['number', 'number', 'number', 'number']).readonly() }).array(),
  text: 'string',
});

const chunkRecordSchema = type({
  '+': 'reject',
  type: "'chunk'",
  id: 'string',
  ordinal: count,
  firstParagraphOrdinal: count,
  lastParagraphOrdinal: count,
  locator: 'string',
  wordCount: count,
  excluded: 'boolean',
  status: "'pending' | 'embedded' | 'stale'",
  embeddingModel: optionalText,
  embedding: bundleChunkSchema.get('embedding').or('null'),
  text: 'string',
});

/** One line of a source's content file. Paragraphs and chunks belong to the last section before them. */
export const contentRecordSchema = sectionRecordSchema.or(paragraphRecordSchema).or(chunkRecordSchema);

/** One line of an export's sources file. */
export const exportedSourceSchema = type({
  '+': 'reject',
  sourceId: 'string',
  ...citationFields,
  byteOffset: count,
  chunkHashes: 'string',
  chunkWeights: 'number[]',
  chunkByteCounts: count.array(),
});

export type BackupManifest = typeof manifestSchema.infer;
export type BackupSource = typeof sourceSchema.infer;
export type BackupExport = typeof exportSchema.infer;
export type ContentRecord = typeof contentRecordSchema.infer;
export type ChunkRecord = typeof chunkRecordSchema.infer;

export function parseBackupJson(json: string, entryName: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new AppError('backup-damaged', `"${entryName}" is not valid JSON`, { cause: error });
  }
}

/** Returns `value` if it matches `schema`, or throws `backup-damaged` with its first problem. */
export function validateRecord<Value>(
  schema: (value: unknown) => Value | type.errors,
  value: unknown,
  entryName: string,
): Value {
  const result = schema(value);
  if (!(result instanceof type.errors)) return result;
  throw new AppError(
    'backup-damaged',
    `In "${entryName}", ${result[0].message.slice(0, MAX_PROBLEM_LENGTH)}`,
  );
}
