import type { CryptoProvider } from '../../src/platform/crypto-provider';
import type { ContractCase } from './contract';

function decodeHex(hex: string): Uint8Array {
  return Uint8Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16));
}

const SHA256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
// RFC 8032, section 7.1, test 2.
const MESSAGE = Uint8Array.of(0x72);
const PUBLIC_KEY = decodeHex('3d4017c3e843895a92b70aa74d1b7ebc9c982ccf2ec4968cc0cd55f12af4660c');
const SIGNATURE = decodeHex(
  '92a009a9f0d4cab8720e820b5f642540a2b27b5416503f8fb3762223ebdb69da' +
    '085ac1e43e15996e458f3613d0f11d8c387b2eaeb4302aeeb00d291612bb0c00',
);

export const CRYPTO_PROVIDER_CONTRACT: ContractCase<CryptoProvider>[] = [
  {
    name: 'hashes bytes',
    run: (crypto) => crypto.computeSha256(decodeHex('616263')),
    expected: SHA256_OF_ABC,
  },
  {
    name: 'hashes a string as UTF-8',
    run: (crypto) => crypto.computeSha256('é📚') === crypto.computeSha256(decodeHex('c3a9f09f939a')),
    expected: true,
  },
  {
    name: 'hashes a stream of views',
    run(crypto) {
      const bytes = decodeHex('0061626300');
      const hasher = crypto.createSha256Hasher();
      hasher.update(bytes.subarray(1, 2));
      hasher.update(bytes.subarray(2, 4));
      return hasher.digestHex();
    },
    expected: SHA256_OF_ABC,
  },
  {
    name: 'creates a version 4 UUID',
    run: (crypto) =>
      /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/.test(crypto.createUuid()),
    expected: true,
  },
  {
    name: 'verifies the reference signature',
    run: (crypto) => crypto.verifySignature(MESSAGE, SIGNATURE, PUBLIC_KEY),
    expected: true,
  },
  {
    name: 'verifies its own signature with the raw public key',
    run(crypto) {
      const { publicKey, privateKey } = crypto.generateKeyPair();
      const signature = crypto.signMessage(MESSAGE, privateKey);
      return [publicKey.length, signature.length, crypto.verifySignature(MESSAGE, signature, publicKey)];
    },
    expected: [32, 64, true],
  },
  {
    name: 'rejects a changed message',
    run: (crypto) => crypto.verifySignature(Uint8Array.of(0x73), SIGNATURE, PUBLIC_KEY),
    expected: false,
  },
  {
    name: 'rejects a truncated signature',
    run: (crypto) => crypto.verifySignature(MESSAGE, SIGNATURE.subarray(1), PUBLIC_KEY),
    expected: false,
  },
  {
    name: 'rejects a truncated public key',
    run: (crypto) => crypto.verifySignature(MESSAGE, SIGNATURE, PUBLIC_KEY.subarray(1)),
    expected: false,
  },
  {
    name: 'rejects a public key that is not a point of the curve',
    run: (crypto) => crypto.verifySignature(MESSAGE, SIGNATURE, decodeHex('02'.padEnd(64, '0'))),
    expected: false,
  },
];
