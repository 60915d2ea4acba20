import { Mutex } from 'async-mutex';
import { openDatabase, type Database } from '../db/database';
import type { Services } from '../platform/services';
import { SearchCache } from './search/search-cache';
import { SourceContentCache } from './sources/source-content-cache';

/** The first parameter of every use case. */
export interface AppContext extends Services {
  database: Database;
  /** Serializes exports, backups, restores and key changes, which read or extend the version chain. */
  publishingMutex: Mutex;
  /** Serializes the purges of hidden corpora, so that a restore can wait for that of the same corpus. */
  purgeMutex: Mutex;
  searchCache: SearchCache;
  sourceContentCache: SourceContentCache;
}

export async function createAppContext(services: Services): Promise<AppContext> {
  return {
    ...services,
    database: await openDatabase(services.sqliteClient),
    publishingMutex: new Mutex(),
    purgeMutex: new Mutex(),
    searchCache: new SearchCache(),
    sourceContentCache: new SourceContentCache(),
  };
}
