import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from '../external-files';
import { openExternalUri } from './device-external-file';

const MIME_TYPES_BY_FILTER = { documents: ['application/pdf', 'application/epub+zip'], any: ['*/*'] };

export const deviceDocumentPicker: DocumentPicker = {
  async pickFiles({ filter, allowsMultiple }) {
    const { assets } = await getDocumentAsync({
      type: MIME_TYPES_BY_FILTER[filter],
      multiple: allowsMultiple,
      // The library would copy on the main thread, and on iOS the system has already made a copy.
      copyToCacheDirectory: false,
    });
    return Promise.all((assets ?? []).map(({ uri }) => openExternalUri(uri)));
  },
};
