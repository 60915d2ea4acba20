import { sql } from 'drizzle-orm';
import { runTransaction, type Database } from '../database';

interface ProbeRow {
  text: string;
  bytes: Uint8Array;
}

/** Stores `row` in a new FTS5 table, returns the rows that match `term`, and drops the table. */
export function probeFullTextSearch(database: Database, row: ProbeRow, term: string): ProbeRow[] {
  return runTransaction(database, () => {
    database.run(sql`CREATE VIRTUAL TABLE device_check USING fts5(text, bytes UNINDEXED)`);
    database.run(sql`INSERT INTO device_check (text, bytes) VALUES (${row.text}, ${row.bytes})`);
    const rows = database.all<ProbeRow>(sql`SELECT text, bytes FROM device_check WHERE text MATCH ${term}`);
    database.run(sql`DROP TABLE device_check`);
    return rows;
  });
}

export function areForeignKeysEnforced(database: Database): boolean {
  return database.get<{ foreign_keys: number }>(sql`PRAGMA foreign_keys`).foreign_keys === 1;
}
