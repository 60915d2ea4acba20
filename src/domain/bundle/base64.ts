/** For short values such as keys and embeddings: every byte becomes a call argument. */
export function encodeBase64(bytes: Uint8Array): string {
  return btoa(Reflect.apply(String.fromCharCode, null, bytes));
}

export function decodeBase64(base64: string): Uint8Array {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}
