-- The keyword index has one row for each embedded chunk, with the chunk's rowId as its rowid. `keywords` holds
-- stems separated by spaces, so the ascii tokenizer, which treats every non-ASCII character as a letter, suffices.
-- The table stores its own content because FTS5 needs the indexed text in order to delete a row.
CREATE VIRTUAL TABLE `keyword_index` USING fts5(keywordCount UNINDEXED, keywords, tokenize = 'ascii', columnsize = 0);
--> statement-breakpoint
CREATE VIRTUAL TABLE `keyword_occurrences` USING fts5vocab(keyword_index, instance);
--> statement-breakpoint
CREATE TRIGGER `unindex_deleted_chunk` AFTER DELETE ON `chunks`
WHEN old.status = 'embedded'
BEGIN
  DELETE FROM keyword_index WHERE rowid = old.rowId;
END;
--> statement-breakpoint
CREATE TRIGGER `unindex_outdated_chunk` AFTER UPDATE OF status, contentHash ON `chunks`
WHEN old.status = 'embedded' AND (new.status <> 'embedded' OR new.contentHash <> old.contentHash)
BEGIN
  DELETE FROM keyword_index WHERE rowid = old.rowId;
END;
