import type { Database } from '../../src/db/database';
import { keywordIndex } from '../../src/db/queries/keyword-index';
import { pendingDeletions } from '../../src/db/schema/app-state';
import { chunks } from '../../src/db/schema/chunks';
import { corpora } from '../../src/db/schema/corpora';
import { corpusExports, signingKeys } from '../../src/db/schema/exports';
import { savedChecks } from '../../src/db/schema/saved-checks';
import { paragraphs, sections } from '../../src/db/schema/sections';
import { sources } from '../../src/db/schema/sources';

export type LibraryRows = ReturnType<typeof readLibraryRows>;

/** Reads whole tables, so that a row without a parent is not missed. */
export function readLibraryRows(database: Database) {
  return {
    corpora: database.select().from(corpora).orderBy(corpora.title).all(),
    sources: database.select().from(sources).orderBy(sources.ordinal).all(),
    sections: database.select().from(sections).orderBy(sections.ordinal).all(),
    paragraphs: database.select().from(paragraphs).orderBy(paragraphs.ordinal).all(),
    chunks: database.select().from(chunks).orderBy(chunks.ordinal).all(),
    keywordRows: database.select().from(keywordIndex).all(),
    exports: database.select().from(corpusExports).orderBy(corpusExports.version).all(),
    savedChecks: database.select().from(savedChecks).all(),
    signingKeys: database.select().from(signingKeys).all(),
    pendingDeletions: database.select().from(pendingDeletions).all(),
  };
}
