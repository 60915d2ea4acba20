import { decodeBase64 } from '../../domain/base64';
import type { AppContext } from '../app-context';
import { assertEqual } from './assert-check';

// A temporary key under its own name, so the curator's signing key is never read or replaced.
const SECRET_NAME = 'device-check-key';

// RFC 8032, section 7.1, test 2.
const MESSAGE = Uint8Array.of(0x72);
const REFERENCE_PUBLIC_KEY = 'PUAXw+hDiVqStwqnTRt+vJyYLM8uxJaMwM1V8Sr0Zgw=';
const REFERENCE_SIGNATURE =
  'kqAJqfDUyrhyDoILX2QlQKKye1QWUD+Ps3YiI+vbadoIWsHkPhWZbkWPNhPQ8R2MOHsurrQwKu6wDSkWErsMAA==';
// FIPS 180-2, appendix B.1.
const SHA256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

export async function checkSigning({ crypto, secretStore }: AppContext): Promise<void> {
  assertEqual('The SHA-256 of "abc"', crypto.computeSha256('abc'), SHA256_OF_ABC);
  assertEqual(
    'Verifying the reference signature',
    crypto.verifySignature(MESSAGE, decodeBase64(REFERENCE_SIGNATURE), decodeBase64(REFERENCE_PUBLIC_KEY)),
    true,
  );

  const { publicKey, privateKey } = crypto.generateKeyPair();
  await secretStore.setSecret(SECRET_NAME, privateKey);
  const storedKey = await secretStore
    .getSecret(SECRET_NAME)
    .finally(() => secretStore.deleteSecret(SECRET_NAME));
  if (storedKey === null) throw new Error('The secure store did not return the stored key');

  const signature = crypto.signMessage(MESSAGE, storedKey);
  assertEqual('Verifying a new signature', crypto.verifySignature(MESSAGE, signature, publicKey), true);
  assertEqual(
    'Verifying a changed message',
    crypto.verifySignature(Uint8Array.of(0), signature, publicKey),
    false,
  );
}
