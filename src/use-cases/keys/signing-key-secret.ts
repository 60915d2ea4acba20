import { type } from 'arktype';
import { findSigningKey, saveDeviceKey } from '../../db/queries/signing-keys';
import type { SigningKey } from '../../db/schema/exports';
import { decodeBase64, encodeBase64 } from '../../domain/base64';
import { AppError } from '../../domain/errors/app-error';
import type { AppContext } from '../app-context';

// The whole key pair is one secret, so replacing it is atomic, and its database row can always be rebuilt.
const SECRET_NAME = 'signing-key';

const keySecretSchema = type('string.json.parse').to({
  publicKey: 'string.base64',
  privateKey: 'string',
  createdAtMs: 'number',
});

type KeySecret = typeof keySecretSchema.infer;

export interface KeyPair {
  key: SigningKey;
  privateKey: string;
}

/** Adds the row of a key that outlived a reinstall, or whose generation was interrupted. */
function reconcileKeyRow({ crypto, database }: AppContext, secret: KeySecret): KeyPair {
  const key: SigningKey = {
    fingerprint: crypto.computeSha256(decodeBase64(secret.publicKey)),
    publicKey: secret.publicKey,
    createdAt: new Date(secret.createdAtMs),
    origin: 'device',
  };
  if (findSigningKey(database, key.fingerprint)?.origin !== 'device') saveDeviceKey(database, key);
  return { key, privateKey: secret.privateKey };
}

/** Returns the key pair in the SecretStore, or null if there is no usable one. */
export async function readKeyPair(context: AppContext): Promise<KeyPair | null> {
  const json = await context.secretStore.getSecret(SECRET_NAME).catch((error: unknown) => {
    throw new AppError('signing-key-unreadable', `getSecret("${SECRET_NAME}") failed`, { cause: error });
  });
  const secret = keySecretSchema(json);
  return secret instanceof type.errors ? null : reconcileKeyRow(context, secret);
}

/** Replaces the key pair in the SecretStore. The caller holds `publishingMutex`. */
export async function createKeyPair(context: AppContext): Promise<KeyPair> {
  const { publicKey, privateKey } = context.crypto.generateKeyPair();
  const secret: KeySecret = { publicKey: encodeBase64(publicKey), privateKey, createdAtMs: Date.now() };
  await context.secretStore.setSecret(SECRET_NAME, JSON.stringify(secret));
  return reconcileKeyRow(context, secret);
}
