// The adapters run against expo-file-system's own in-memory mock, and small stand-ins for the other native modules.
import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { describeContract } from '../../../test/contracts/contract';
import {
  EXTERNAL_FILE_CONTRACT,
  EXTERNAL_FILE_FIXTURE,
} from '../../../test/contracts/external-file-contract';
import { FILE_STORE_CONTRACT } from '../../../test/contracts/file-store-contract';
import { redirectSystemPath } from '../../app/+native-intent';
import type { ExternalFile } from '../external-files';
import { openExternalUri } from './device-external-file';
import { createDeviceServices } from './device-services';

const mockContentUriModule = { getDetails: jest.fn(), copyToFile: jest.fn() };

jest.mock('./content-uri-module', () => ({ getContentUriModule: () => mockContentUriModule }));
jest.mock('../bundled-assets', () => ({ BUNDLED_ASSETS: {} }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device',
  setItemAsync: jest.fn(),
}));
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-file-system/legacy', () => ({
  async readAsStringAsync(uri: string, { position, length }: { position: number; length: number }) {
    const bytes = await new (jest.requireActual('expo-file-system').File)(uri).bytes();
    return Buffer.from(bytes.subarray(position, position + length)).toString('base64');
  },
}));

const CONTENT_URI = 'content://provider/42';
const INBOX_URI = 'file:///mock/Documents/Inbox/Notes%20%C3%A9%20%231.pdf';
const { name: FILE_NAME, bytes: FILE_BYTES } = EXTERNAL_FILE_FIXTURE;

function writeFile(uri: string, bytes = FILE_BYTES): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file;
}

/** Returns the URL under which the platform offers the fixture through "Open in". */
function createIncomingUrl(): string {
  return Platform.OS === 'ios' ? writeFile(INBOX_URI).uri : CONTENT_URI;
}

async function launchApp(launchUrl: string | null = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);
  const services = await createDeviceServices();
  const [[, onUrl]] = jest.mocked(Linking.addEventListener).mock.calls;
  return { ...services, sendUrl: (url: string) => onUrl({ url }) };
}

async function collectIncomingFiles({ incomingFiles }: Awaited<ReturnType<typeof launchApp>>) {
  const files: ExternalFile[] = [];
  await new Promise((resolve) => setTimeout(resolve, 0));
  incomingFiles.subscribe((file) => files.push(file));
  return files;
}

const listCopies = () => new Directory(Paths.cache, 'copies').list();

beforeEach(() => {
  jest.clearAllMocks();
  for (const name of ['cache', 'document', 'Documents', 'picked', 'tmp']) {
    const directory = new Directory('file:///mock', name);
    if (directory.exists) directory.delete();
    directory.create({ intermediates: true });
  }
  mockContentUriModule.getDetails.mockResolvedValue({ name: FILE_NAME, size: FILE_BYTES.length });
  mockContentUriModule.copyToFile.mockImplementation(async (_uri, fileUri) => void writeFile(fileUri));
});

describeContract(
  'expo-file-system FileStore',
  FILE_STORE_CONTRACT,
  async () => (await launchApp()).fileStore,
);
describeContract('content:// ExternalFile', EXTERNAL_FILE_CONTRACT, () => openExternalUri(CONTENT_URI));
describeContract('file:// ExternalFile', EXTERNAL_FILE_CONTRACT, () =>
  openExternalUri(writeFile(INBOX_URI).uri),
);

describe('startup', () => {
  it('loads no asset, so neither the model nor PDFium', async () => {
    const fromModule = jest.spyOn(Asset, 'fromModule');

    await launchApp();

    expect(fromModule).not.toHaveBeenCalled();
  });

  it('deletes a copy that a killed process left', async () => {
    writeFile('file:///mock/cache/copies/leftover');

    await launchApp();

    expect(listCopies()).toEqual([]);
  });

  it('empties both inboxes on iOS, except for the file that launched the app', async () => {
    const uris = [
      'document/Inbox/old.pdf',
      'tmp/app-Inbox/picked.pdf',
      'document/Inbox/new%201.pdf',
      'tmp/other/a',
    ];
    const files = uris.map((uri) => writeFile(`file:///mock/${uri}`));

    await launchApp('file:///private/mock/document/Inbox/new%201.pdf');

    expect(files.map((file) => file.exists)).toEqual(
      Platform.select({ ios: [false, false, true, true], android: [true, true, true, true] }),
    );
  });
});

describe('the file store', () => {
  it('escapes the characters that java.net.URI rejects', async () => {
    const { fileStore } = await launchApp();

    expect(await fileStore.getImageUri('a/[1]^|.png')).toBe('file:///mock/document/data/a/%5B1%5D%5E%7C.png');
  });

  it.each([
    [0, { code: 'not-enough-space' }],
    [1e9, { message: 'I/O error' }],
  ])('classifies a failed write with %d bytes free', async (freeByteCount, expectedError) => {
    const { fileStore } = await launchApp();
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(freeByteCount);
    jest.spyOn(File.prototype, 'create').mockImplementationOnce(() => {
      throw new Error('I/O error');
    });

    await expect(fileStore.createWriter('a')).rejects.toMatchObject(expectedError);
  });
});

describe('an external file', () => {
  it('is not copied before its first read', async () => {
    await openExternalUri(CONTENT_URI);

    expect(listCopies()).toEqual([]);
  });

  it('takes its size from the copy if the provider reports none', async () => {
    mockContentUriModule.getDetails.mockResolvedValue({ name: FILE_NAME, size: null });

    expect((await openExternalUri(CONTENT_URI)).byteCount).toBe(4);
  });

  it('is unreadable if its copy is shorter than the reported size', async () => {
    mockContentUriModule.getDetails.mockResolvedValue({ name: FILE_NAME, size: 5 });
    const file = await openExternalUri(CONTENT_URI);

    await expect(file.readRange(0, 1)).rejects.toMatchObject({ code: 'file-unreadable' });
  });

  it('is unreadable if the provider refuses access', async () => {
    mockContentUriModule.getDetails.mockRejectedValue(new Error('SecurityException'));
    const file = await openExternalUri(CONTENT_URI);

    await expect(file.readRange(0, 1)).rejects.toMatchObject({ code: 'file-unreadable' });
  });

  it('deletes its own copy on release', async () => {
    const file = await openExternalUri(CONTENT_URI);
    await file.readRange(0, 1);

    await file.release();

    expect(listCopies()).toEqual([]);
  });

  it("deletes the system's copy on release", async () => {
    const copy = writeFile(INBOX_URI);

    await (await openExternalUri(INBOX_URI)).release();

    expect(copy.exists).toBe(false);
  });
});

describe('the document picker', () => {
  it('returns no files when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    const { documentPicker } = await launchApp();

    expect(await documentPicker.pickFiles({ filter: 'documents', allowsMultiple: true })).toEqual([]);
  });
});

describe('"Open in"', () => {
  it('delivers the launch file once to a later subscriber', async () => {
    const url = createIncomingUrl();
    const app = await launchApp(url);

    app.sendUrl(url);

    expect((await collectIncomingFiles(app)).map((file) => file.name)).toEqual([FILE_NAME]);
  });

  it('delivers a file that arrives while the app runs', async () => {
    const app = await launchApp();

    app.sendUrl(createIncomingUrl());

    expect(await collectIncomingFiles(app)).toHaveLength(1);
  });

  it.each(['file:///mock/document/SQLite/library.db', 'knowledgebasebuilder://settings'])(
    'ignores %s',
    async (url) => {
      expect(await collectIncomingFiles(await launchApp(url))).toEqual([]);
    },
  );

  it.each([
    [CONTENT_URI, true, '/'],
    [INBOX_URI, false, null],
    ['knowledgebasebuilder://settings', false, 'knowledgebasebuilder://settings'],
  ])('routes %s with initial %s to %s', (path, initial, expectedPath) => {
    expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
  });
});

describe('the share sheet', () => {
  const STORED_URI = 'file:///mock/document/data/a.corpus';
  const PICKED_URI = 'file:///mock/picked/directory';

  it('shares a file:// URL with its MIME type', async () => {
    await (await launchApp()).shareSheet.shareFile('a.corpus', 'application/octet-stream');

    expect(shareAsync).toHaveBeenCalledWith(STORED_URI, { mimeType: 'application/octet-stream' });
  });

  it.each([
    ['other.corpus', ['a.corpus', 'other.corpus']],
    ['a.corpus', ['a (2).corpus', 'a.corpus']],
  ])('saves beside an existing %s', async (existingName, expectedNames) => {
    const { shareSheet } = await launchApp();
    writeFile(STORED_URI);
    writeFile(`${PICKED_URI}/${existingName}`);

    await shareSheet.saveToDirectory('a.corpus', 'application/octet-stream');

    expect(
      new Directory(PICKED_URI)
        .list()
        .map((file) => file.name)
        .sort(),
    ).toEqual(expectedNames);
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'treats %s as a cancelled save',
    async (code) => {
      const { shareSheet } = await launchApp();
      jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValueOnce(Object.assign(new Error(), { code }));

      expect(await shareSheet.saveToDirectory('a.corpus', 'application/octet-stream')).toBe(false);
    },
  );
});

describe('the secret store', () => {
  it('keeps a secret on this device only', async () => {
    await (await launchApp()).secretStore.setSecret('key', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
      keychainAccessible: 'this-device',
    });
  });
});
