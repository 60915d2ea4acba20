import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton';
import { ActionSheet, type SheetAction } from '../../ui/overlay/ActionSheet';

const OPEN_ACTIONS: SheetAction[] = [
  {
    label: 'Open a bundle',
    subtitle: 'Check a .corpus file and see who signed it',
    icon: ShieldCheck,
    onPress: () => router.navigate('/verify'),
  },
  {
    label: 'Restore a backup',
    subtitle: 'Bring a whole corpus onto this phone',
    icon: ArchiveRestore,
    onPress: () => router.navigate('/restore'),
  },
];

export function HeaderActions(): ReactElement {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  return (
    <>
      <IconButton label="Open a file" icon={FolderOpen} onPress={() => setIsMenuVisible(true)} />
      <IconButton label="Settings" icon={Settings} onPress={() => router.navigate('/settings')} />
      <ActionSheet
        isVisible={isMenuVisible}
        title="Open a file"
        actions={OPEN_ACTIONS}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
