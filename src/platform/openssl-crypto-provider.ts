import { decodeBase64, encodeBase64 } from '../domain/base64';
import type { CryptoProvider } from './crypto-provider';

interface Hash {
  update(data: Uint8Array | string): unknown;
  digest(encoding: 'hex'): string;
}

interface PemEncodings {
  publicKeyEncoding: { type: 'spki'; format: 'pem' };
  privateKeyEncoding: { type: 'pkcs8'; format: 'pem' };
}

/** The part of the node:crypto API that react-native-quick-crypto also implements. */
export interface CryptoModule {
  randomUUID(): string;
  createHash(algorithm: 'sha256'): Hash;
  generateKeyPairSync(type: 'ed25519', encodings: PemEncodings): { publicKey: unknown; privateKey: unknown };
  sign(algorithm: null, message: Uint8Array, privateKeyPem: string): Uint8Array;
  verify(algorithm: null, message: Uint8Array, publicKeyPem: string, signature: Uint8Array): boolean;
}

const PUBLIC_KEY_BYTE_COUNT = 32;
const SIGNATURE_BYTE_COUNT = 64;
// An Ed25519 SubjectPublicKeyInfo is 12 fixed bytes, then the raw key (RFC 8410, section 10.1).
const PUBLIC_KEY_PEM_PREFIX = '-----BEGIN PUBLIC KEY-----\nMCowBQYDK2VwAyEA';
const PUBLIC_KEY_PEM_SUFFIX = '\n-----END PUBLIC KEY-----\n';

function encodePublicKeyPem(publicKey: Uint8Array): string {
  return PUBLIC_KEY_PEM_PREFIX + encodeBase64(publicKey) + PUBLIC_KEY_PEM_SUFFIX;
}

function decodePublicKeyPem(pem: string): Uint8Array {
  return decodeBase64(pem.slice(PUBLIC_KEY_PEM_PREFIX.length, -PUBLIC_KEY_PEM_SUFFIX.length));
}

/** The phone passes react-native-quick-crypto; tests and scripts pass node:crypto. Private keys are PKCS #8 PEM. */
export function createOpensslCryptoProvider(crypto: CryptoModule): CryptoProvider {
  return {
    createUuid: () => crypto.randomUUID(),
    createSha256Hasher() {
      const hash = crypto.createHash('sha256');
      return { update: (bytes) => void hash.update(bytes), digestHex: () => hash.digest('hex') };
    },
    computeSha256(data) {
      const hash = crypto.createHash('sha256');
      hash.update(data);
      return hash.digest('hex');
    },
    generateKeyPair() {
      const { publicKey, privateKey } = crypto.generateKeyPairSync('ed25519', {
        publicKeyEncoding: { type: 'spki', format: 'pem' },
        privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
      });
      if (typeof publicKey !== 'string' || typeof privateKey !== 'string') {
        throw new TypeError('generateKeyPairSync must return strings for format "pem"');
      }
      return { publicKey: decodePublicKeyPem(publicKey), privateKey };
    },
    signMessage: (message, privateKey) => new Uint8Array(crypto.sign(null, message, privateKey)),
    verifySignature: (message, signature, publicKey) =>
      publicKey.length === PUBLIC_KEY_BYTE_COUNT &&
      signature.length === SIGNATURE_BYTE_COUNT &&
      crypto.verify(null, message, encodePublicKeyPem(publicKey), signature),
  };
}
