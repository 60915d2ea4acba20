import { ed25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { CryptoProvider } from '../../src/platform/crypto-provider';

/** Private keys are the 32-byte seed in hex. */
export const nobleCryptoProvider: CryptoProvider = {
  createUuid: () => crypto.randomUUID(),
  createSha256Hasher() {
    const hash = sha256.create();
    return { update: (bytes) => void hash.update(bytes), digestHex: () => bytesToHex(hash.digest()) };
  },
  computeSha256: (data) => bytesToHex(sha256(typeof data === 'string' ? utf8ToBytes(data) : data)),
  generateKeyPair() {
    const { publicKey, secretKey } = ed25519.keygen();
    return { publicKey, privateKey: bytesToHex(secretKey) };
  },
  signMessage: (message, privateKey) => ed25519.sign(message, hexToBytes(privateKey)),
  verifySignature: (message, signature, publicKey) =>
    publicKey.length === ed25519.lengths.publicKey &&
    signature.length === ed25519.lengths.signature &&
    // RFC 8032 rules, as in OpenSSL on the phone.
    ed25519.verify(signature, message, publicKey, { zip215: false }),
};
