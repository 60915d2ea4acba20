import assert from 'node:assert/strict';
import { chunkParagraphs } from '../../src/domain/chunking/chunk-paragraphs';
import { createInitialCitation } from '../../src/domain/import/initial-citation';
import type { DocumentMetadata, ParsedDocument } from '../../src/domain/parsed-document';
import { findNoiseSections } from '../../src/domain/sections/noise-sections';
import { createCheckpoint } from '../../src/use-cases/jobs/job';
import { NARROW_RANGE } from '../../test/robustness/documents';

// iOS truncates stored text at NUL, and a bundle cannot hold an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

function assertStorable(text: string | null, name: string): void {
  assert.doesNotMatch(text ?? '', UNSTORABLE_CHARACTER, `${name} must have no NUL or unpaired surrogate`);
}

/** Runs the steps that follow parsing, and asserts what the database and a bundle require of their results. */
export async function checkDocument(document: ParsedDocument, metadata: DocumentMetadata): Promise<void> {
  const checkpoint = createCheckpoint();
  assertStorable(createInitialCitation('file', metadata, []).citationLabel, 'citationLabel');
  await findNoiseSections(document.sections, checkpoint);

  for (const [index, { heading, locator, parentIndex, paragraphs }] of document.sections.entries()) {
    assertStorable(heading, 'heading');
    assertStorable(locator, 'locator');
    assert.ok(heading !== '' && locator !== '', 'heading and locator must not be empty');
    assert.ok(
      parentIndex === null || (parentIndex >= 0 && parentIndex < index),
      'a parent must precede its child',
    );

    const { rows } = await chunkParagraphs(paragraphs, NARROW_RANGE, document.pageLabels, checkpoint);
    for (const { text, pageLabel, regions } of rows) {
      assertStorable(text, 'text');
      assertStorable(pageLabel, 'pageLabel');
      assert.notEqual(text.trim(), '', 'a paragraph must not be blank');
      assert.ok(regions.flatMap(({ box }) => box).every(Number.isFinite), 'a region must be finite');
    }
  }
}
