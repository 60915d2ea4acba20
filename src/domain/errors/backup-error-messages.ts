export const BACKUP_ERROR_MESSAGES = {
  'backup-unrecognized': 'This file is not a backup. Choose the ZIP file that Back up saved.',
  'backup-damaged':
    'This backup is damaged or incomplete. Copy it to this phone again, or try an earlier backup.',
  'backup-too-new': 'This backup was made by a newer version of this app. Update the app to restore it.',
  'backup-unsafe-path': 'This backup holds a file with an unsafe name, so it was altered after it was made.',
  'backup-corpus-exists':
    'This corpus is already on this phone. To go back to the backup, delete the corpus first.',
};
