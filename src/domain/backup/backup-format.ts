// Apart from backup-schema.ts, so that making a backup does not compile the schemas that only a restore needs.
export const BACKUP_FORMAT_NAME = 'corpus-backup';
export const BACKUP_FORMAT_VERSION = 1;
export const BACKUP_FORMAT = `${BACKUP_FORMAT_NAME}/${BACKUP_FORMAT_VERSION}` as const;
