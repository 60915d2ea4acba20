import { type } from 'arktype';
import { decodeBase64 } from '../base64';
import { chunkRangeSchema } from '../chunking/chunk-range';
import { AppError } from '../errors/app-error';
import { BACKUP_FORMAT_NAME, BACKUP_FORMAT_VERSION } from './backup-format';
import { manifestSchema, validateRecord, type BackupManifest } from './backup-schema';
import { MANIFEST_NAME } from './entry-names';

const formatSchema = type({ format: new RegExp(`^${BACKUP_FORMAT_NAME}/[1-9]\\d*$`) });

/** Comes before any other check, because a newer format may change every other field. */
function checkFormat(value: unknown): void {
  if (!formatSchema.allows(value))
    throw new AppError('backup-unrecognized', `${MANIFEST_NAME} has no backup format`);
  if (Number(value.format.split('/')[1]) > BACKUP_FORMAT_VERSION) {
    throw new AppError(
      'backup-too-new',
      `format "${value.format}" is above version ${BACKUP_FORMAT_VERSION}`,
    );
  }
}

export function assertBackupRule(isSatisfied: boolean, rule: string): asserts isSatisfied {
  if (!isSatisfied) throw new AppError('backup-damaged', `The backup breaks the rule that ${rule}`);
}

/** Validates the manifest's shape, then the relations between its records. */
export function validateManifest(
  value: unknown,
  computeSha256: (bytes: Uint8Array) => string,
): BackupManifest {
  checkFormat(value);
  const manifest = validateRecord(manifestSchema, value, MANIFEST_NAME);
  const { corpus, sources, exports, publicKeys, savedChecks } = manifest;
  const sourceIds = new Set(sources.map((source) => source.id));
  assertBackupRule(chunkRangeSchema.allows(corpus), 'the chunk range is valid');
  assertBackupRule(
    exports.every(({ version }) => version < corpus.nextVersion),
    'nextVersion is above every export',
  );
  assertBackupRule(
    savedChecks.every((check) => sourceIds.has(check.sourceId)),
    'every saved check has its source',
  );
  assertBackupRule(
    publicKeys.every((key) => computeSha256(decodeBase64(key.publicKey)) === key.fingerprint),
    'every fingerprint is the SHA-256 of its key',
  );
  return manifest;
}
