import type { SourceContent } from '../../domain/import/source-content';

/** Holds the content of the most recently read source, which import, Extraction and Save use in turn. */
export class SourceContentCache {
  private entry: { sourceId: string; content: SourceContent } | null = null;

  get(sourceId: string): SourceContent | null {
    return this.entry?.sourceId === sourceId ? this.entry.content : null;
  }

  set(sourceId: string, content: SourceContent): void {
    this.entry = { sourceId, content };
  }

  clear(): void {
    this.entry = null;
  }
}
