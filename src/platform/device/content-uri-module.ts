import { requireNativeModule } from 'expo';

/** A provider may omit either value. A `size` of 0 or less means unknown. */
export interface ContentDetails {
  name?: string | null;
  size?: number | null;
}

interface ContentUriModule {
  getDetails(uri: string): Promise<ContentDetails>;
  copyToFile(uri: string, fileUri: string): Promise<void>;
}

/** Returns modules/content-uri, which exists only on Android. */
export function getContentUriModule(): ContentUriModule {
  return requireNativeModule('ContentUri');
}
