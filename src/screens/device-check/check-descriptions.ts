import Database from 'lucide-react-native/icons/database';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import KeyRound from 'lucide-react-native/icons/key-round';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { IconComponent } from '../../ui/Icon';
import type { DeviceCheckName } from '../../use-cases/device-check/run-device-checks';

export const CHECK_DESCRIPTIONS: Record<
  DeviceCheckName,
  { title: string; summary: string; icon: IconComponent }
> = {
  database: { title: 'Database', summary: 'Saves and finds a record', icon: Database },
  files: { title: 'Files', summary: 'Writes and reads a file', icon: Folder },
  signature: { title: 'Signing', summary: 'Signs with a test key', icon: KeyRound },
  model: { title: 'Embedding model', summary: 'Embeds a known sentence', icon: Sparkles },
  pdf: { title: 'PDF reader', summary: 'Reads and draws a page', icon: FileText },
};
