import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { BUNDLED_ASSETS } from '../bundled-assets';

type AssetName = keyof typeof BUNDLED_ASSETS;

/** In a release build nothing is downloaded: iOS reads the bundle, and Android copies from the APK to its cache. */
export async function loadAssetFile(name: AssetName): Promise<File> {
  const { localUri } = await Asset.fromModule(BUNDLED_ASSETS[name]).downloadAsync();
  if (!localUri) throw new Error(`Asset "${name}" has no localUri`);
  return new File(localUri);
}

export async function readAssetText(name: AssetName): Promise<string> {
  // Unlike File.text(), which guesses on iOS, this names the encoding.
  return readAsStringAsync((await loadAssetFile(name)).uri, { encoding: 'utf8' });
}
