import type { SqliteValue } from '../../src/db/sqlite-client';

// The parts of @sqlite.org/sqlite-wasm that the dev entry calls. Version 3.41 ships no declarations.

interface WasmStatement {
  bind(parameters: SqliteValue[]): void;
  step(): boolean;
  /** Fills and returns `row`. */
  get(row: object): unknown;
  reset(): void;
  finalize(): void;
}

export interface WasmDatabase {
  pointer: number;
  prepare(sql: string): WasmStatement;
  changes(): number;
  checkRc(resultCode: number): void;
}

export interface Sqlite3 {
  oo1: { DB: new () => WasmDatabase };
  wasm: { allocFromTypedArray(bytes: Uint8Array): number };
  capi: {
    SQLITE_DESERIALIZE_FREEONCLOSE: number;
    SQLITE_DESERIALIZE_RESIZEABLE: number;
    sqlite3_commit_hook(database: number, hook: () => number, argument: number): void;
    sqlite3_deserialize(
      database: number,
      schema: string,
      data: number,
      byteCount: number,
      bufferByteCount: number,
      flags: number,
    ): number;
    sqlite3_js_db_export(database: number): Uint8Array<ArrayBuffer>;
    sqlite3_last_insert_rowid(database: number): bigint;
  };
}
