interface Sha256Hasher {
  update(bytes: Uint8Array): void;
  /** Returns the digest as lowercase hex. */
  digestHex(): string;
}

interface SigningKeyPair {
  /** The raw 32 bytes of the Ed25519 public key. */
  publicKey: Uint8Array;
  /** An adapter-specific encoding, only for `SecretStore` and `signMessage`. */
  privateKey: string;
}

export interface CryptoProvider {
  createUuid(): string;
  createSha256Hasher(): Sha256Hasher;
  /** Returns the lowercase hex SHA-256 of `data`; a string is hashed as UTF-8. */
  computeSha256(data: Uint8Array | string): string;
  generateKeyPair(): SigningKeyPair;
  signMessage(message: Uint8Array, privateKey: string): Uint8Array;
  /** Returns false for a malformed `signature` or `publicKey` too. */
  verifySignature(message: Uint8Array, signature: Uint8Array, publicKey: Uint8Array): boolean;
}
