CREATE TABLE `pending_deletions` (
	`path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`id` integer PRIMARY KEY NOT NULL,
	`chunkMinWords` integer NOT NULL,
	`chunkMaxWords` integer NOT NULL,
	`searchMode` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `chunks` (
	`rowId` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`sectionId` text NOT NULL,
	`sourceId` text NOT NULL,
	`corpusId` text NOT NULL,
	`ordinal` integer NOT NULL,
	`firstParagraphOrdinal` integer NOT NULL,
	`lastParagraphOrdinal` integer NOT NULL,
	`locator` text NOT NULL,
	`wordCount` integer NOT NULL,
	`excluded` integer DEFAULT false NOT NULL,
	`status` text NOT NULL,
	`contentHash` text NOT NULL,
	`embeddingModel` text,
	`embedding` blob,
	`text` text NOT NULL,
	FOREIGN KEY (`sectionId`) REFERENCES `sections`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `chunks_id_unique` ON `chunks` (`id`);--> statement-breakpoint
CREATE INDEX `chunks_by_section` ON `chunks` (`sectionId`,`ordinal`,`status`,`excluded`,`wordCount`);--> statement-breakpoint
CREATE INDEX `chunks_by_corpus` ON `chunks` (`corpusId`,`status`,`sourceId`);--> statement-breakpoint
CREATE INDEX `chunks_by_embedding_model` ON `chunks` (`embeddingModel`);--> statement-breakpoint
CREATE TABLE `corpora` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`description` text,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`nextVersion` integer DEFAULT 1 NOT NULL,
	`chunkMinWords` integer DEFAULT 120 NOT NULL,
	`chunkMaxWords` integer DEFAULT 400 NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`lastBackupAt` integer
);
--> statement-breakpoint
CREATE TABLE `exports` (
	`id` text PRIMARY KEY NOT NULL,
	`corpusId` text NOT NULL,
	`version` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`changelog` text,
	`filePath` text NOT NULL,
	`byteCount` integer NOT NULL,
	`sha256` text NOT NULL,
	`previousSha256` text,
	`keyFingerprint` text NOT NULL,
	`chunkCount` integer NOT NULL,
	FOREIGN KEY (`corpusId`) REFERENCES `corpora`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `exports_by_corpus` ON `exports` (`corpusId`,`version`);--> statement-breakpoint
CREATE TABLE `export_sources` (
	`exportId` text NOT NULL,
	`sourceId` text NOT NULL,
	`citationLabel` text NOT NULL,
	`title` text NOT NULL,
	`authors` text,
	`year` integer,
	`publisher` text,
	`byteOffset` integer NOT NULL,
	`chunkHashes` text NOT NULL,
	`chunkWeights` text NOT NULL,
	`chunkByteCounts` text NOT NULL,
	PRIMARY KEY(`exportId`, `sourceId`),
	FOREIGN KEY (`exportId`) REFERENCES `exports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `signing_keys` (
	`fingerprint` text PRIMARY KEY NOT NULL,
	`publicKey` text NOT NULL,
	`createdAt` integer NOT NULL,
	`origin` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `hidden_corpora` (
	`corpusId` text PRIMARY KEY NOT NULL,
	FOREIGN KEY (`corpusId`) REFERENCES `corpora`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `saved_checks` (
	`id` text PRIMARY KEY NOT NULL,
	`corpusId` text NOT NULL,
	`sourceId` text NOT NULL,
	`query` text NOT NULL,
	`mode` text NOT NULL,
	`anchorText` text NOT NULL,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`corpusId`) REFERENCES `corpora`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`sourceId`) REFERENCES `sources`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `saved_checks_by_corpus` ON `saved_checks` (`corpusId`);--> statement-breakpoint
CREATE INDEX `saved_checks_by_source` ON `saved_checks` (`sourceId`);--> statement-breakpoint
CREATE TABLE `paragraphs` (
	`id` text PRIMARY KEY NOT NULL,
	`sectionId` text NOT NULL,
	`ordinal` integer NOT NULL,
	`wordCount` integer NOT NULL,
	`isSubheading` integer NOT NULL,
	`isContinuation` integer NOT NULL,
	`separator` text NOT NULL,
	`page` integer,
	`endPage` integer,
	`pageLabel` text,
	`endPageLabel` text,
	`pageBreaks` text DEFAULT '[]' NOT NULL,
	`regions` text NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`sectionId`) REFERENCES `sections`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `paragraphs_by_section` ON `paragraphs` (`sectionId`,`ordinal`);--> statement-breakpoint
CREATE TABLE `sections` (
	`id` text PRIMARY KEY NOT NULL,
	`sourceId` text NOT NULL,
	`parentId` text,
	`ordinal` integer NOT NULL,
	`heading` text NOT NULL,
	`locator` text NOT NULL,
	`included` integer NOT NULL,
	`weight` real DEFAULT 1 NOT NULL,
	FOREIGN KEY (`sourceId`) REFERENCES `sources`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`parentId`) REFERENCES `sections`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sections_by_source` ON `sections` (`sourceId`,`ordinal`);--> statement-breakpoint
CREATE INDEX `sections_by_parent` ON `sections` (`parentId`);--> statement-breakpoint
CREATE TABLE `extraction_settings` (
	`sourceId` text PRIMARY KEY NOT NULL,
	`pageStart` integer,
	`pageEnd` integer,
	`stripHeaders` integer NOT NULL,
	`stripPageNumbers` integer NOT NULL,
	`useDetectedHeadings` integer NOT NULL,
	FOREIGN KEY (`sourceId`) REFERENCES `sources`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sources` (
	`id` text PRIMARY KEY NOT NULL,
	`corpusId` text NOT NULL,
	`ordinal` integer NOT NULL,
	`kind` text NOT NULL,
	`fileName` text NOT NULL,
	`filePath` text NOT NULL,
	`byteCount` integer NOT NULL,
	`sha256` text NOT NULL,
	`coverPath` text,
	`title` text NOT NULL,
	`authors` text,
	`year` integer,
	`publisher` text,
	`citationLabel` text NOT NULL,
	`isLabelEdited` integer DEFAULT false NOT NULL,
	`pageCount` integer,
	`status` text NOT NULL,
	`errorMessage` text,
	`importedAt` integer NOT NULL,
	FOREIGN KEY (`corpusId`) REFERENCES `corpora`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sources_by_corpus` ON `sources` (`corpusId`,`ordinal`);