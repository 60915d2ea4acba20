import type { SecretStore } from '../../src/platform/services';

export interface MemorySecretStore extends SecretStore {
  readonly secrets: Map<string, string>;
}

export function createMemorySecretStore(): MemorySecretStore {
  const secrets = new Map<string, string>();
  return {
    secrets,
    getSecret: async (key) => secrets.get(key) ?? null,
    setSecret: async (key, value) => void secrets.set(key, value),
    deleteSecret: async (key) => void secrets.delete(key),
  };
}
