import type { Database } from '../database';
import { preferences } from '../schema/app-state';

export type Preferences = Omit<typeof preferences.$inferSelect, 'id'>;

const PREFERENCES_ROW_ID = 1;
const DEFAULT_PREFERENCES: Preferences = { chunkMinWords: 120, chunkMaxWords: 400, searchMode: 'semantic' };

export function getPreferences(database: Database): Preferences {
  return database.select().from(preferences).get() ?? DEFAULT_PREFERENCES;
}

export function updatePreferences(database: Database, changes: Partial<Preferences>): void {
  database
    .insert(preferences)
    .values({ ...DEFAULT_PREFERENCES, ...changes, id: PREFERENCES_ROW_ID })
    .onConflictDoUpdate({ target: preferences.id, set: changes })
    .run();
}
