import type { DocumentPicker } from '../../src/platform/external-files';
import { openExternalBlob } from './blob-files';

export const fileInputPicker: DocumentPicker = {
  pickFiles: ({ filter, allowsMultiple }) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: filter === 'documents' ? '.pdf,.epub' : '',
        multiple: allowsMultiple,
        hidden: true,
      });

      function resolveSelection(): void {
        input.remove();
        resolve([...(input.files ?? [])].map((file) => openExternalBlob(file.name, file)));
      }

      input.addEventListener('change', resolveSelection);
      input.addEventListener('cancel', resolveSelection);
      document.body.append(input);
      input.click();
    }),
};
