import { MAX_CORPUS_CHUNK_COUNT, MAX_NESTING_DEPTH } from '../limits';
import type { ContentRecord } from './backup-schema';
import { assertBackupRule } from './manifest-checks';

/** Checks that a corpus's content records, in file order, form section trees that the app can edit. */
export class ContentChecker {
  private chunkCount = 0;
  private depthsBySectionId = new Map<string, number>();
  private sectionId: string | null = null;
  private paragraphCount = 0;
  private firstUnchunkedOrdinal = 0;

  startSource(): void {
    this.depthsBySectionId = new Map();
    this.sectionId = null;
  }

  /** Returns the id of the section that `record` is or belongs to. */
  checkRecord(record: ContentRecord): string {
    if (record.type === 'section') {
      const parentDepth = record.parentId === null ? 0 : this.depthsBySectionId.get(record.parentId);
      assertBackupRule(parentDepth !== undefined, 'a section follows its parent in the same source');
      assertBackupRule(parentDepth <= MAX_NESTING_DEPTH, `sections nest at most ${MAX_NESTING_DEPTH} deep`);
      this.depthsBySectionId.set(record.id, parentDepth + 1);
      this.sectionId = record.id;
      this.paragraphCount = 0;
      this.firstUnchunkedOrdinal = 0;
    } else if (record.type === 'paragraph') {
      assertBackupRule(record.ordinal === this.paragraphCount++, 'paragraph ordinals count up from 0');
    } else {
      const { firstParagraphOrdinal: first, lastParagraphOrdinal: last } = record;
      const isInRange = this.firstUnchunkedOrdinal <= first && first <= last && last < this.paragraphCount;
      assertBackupRule(isInRange, 'chunks cover paragraphs of their section, in order');
      assertBackupRule(
        ++this.chunkCount <= MAX_CORPUS_CHUNK_COUNT,
        `there are at most ${MAX_CORPUS_CHUNK_COUNT} chunks`,
      );
      assertBackupRule(
        record.status !== 'embedded' || record.embedding !== null,
        'an embedded chunk has an embedding',
      );
      this.firstUnchunkedOrdinal = last + 1;
    }
    assertBackupRule(this.sectionId !== null, 'a content file starts with a section');
    return this.sectionId;
  }
}
