import type { SecretStore } from '../../src/platform/services';
import type { ContractCase } from './contract';

export const SECRET_STORE_CONTRACT: ContractCase<SecretStore>[] = [
  { name: 'returns null for a missing key', run: (store) => store.getSecret('key'), expected: null },
  {
    name: 'returns the latest value',
    async run(store) {
      await store.setSecret('key', 'old');
      await store.setSecret('key', 'line 1\nline 2\n');
      return store.getSecret('key');
    },
    expected: 'line 1\nline 2\n',
  },
  {
    name: 'deletes only the named key',
    async run(store) {
      await store.setSecret('first', '1');
      await store.setSecret('second', '2');
      await store.deleteSecret('first');
      return [await store.getSecret('first'), await store.getSecret('second')];
    },
    expected: [null, '2'],
  },
];
