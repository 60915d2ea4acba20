import type { Handler } from 'htmlparser2';
import type { BlockBuilder, BlockPosition, BlockStyle } from './block-builder';
import { getElementLayout, getElementRole, type ElementLayout, type ElementRole } from './element-roles';
import { rewriteMarker, type MarkerKind } from './inline-markers';
import { checkNestingDepth, getLocalName, type Attributes } from './xml-tree';

/** The fragments of one file that the navigation links to. */
export interface LinkedFragments {
  sectionIds: ReadonlySet<string>;
  pageIds: ReadonlySet<string>;
}

interface OpenElement extends BlockStyle {
  name: string;
  layout: ElementLayout;
  /** The number of elements opened before this one. */
  id: number;
  isInVerse: boolean;
  isInLink: boolean;
  markerKind: MarkerKind | 'note' | null;
  /** `runCount` when the element opened. */
  startRunCount: number;
  /** In a list, the marker of the next item. */
  nextItemNumber: number;
  listType: string;
}

const ROOT_ELEMENT: OpenElement = {
  name: '',
  layout: 'block',
  id: 0,
  prominence: 'plain',
  isCode: false,
  stanzaId: null,
  isInVerse: false,
  isInLink: false,
  markerKind: null,
  startRunCount: 0,
  nextItemNumber: 0,
  listType: '',
};

// Longer text is handed over in parts, which bounds the time of one step in a file without block elements.
const MAX_RAW_TEXT_LENGTH = 64 * 1024;
// Shorter text in an inline "footnote" element is the marker, not the note.
const MIN_INLINE_NOTE_LENGTH = 12;
const EMPHASIZED_ELEMENT_NAMES = new Set(['b', 'strong', 'dt', 'caption', 'summary']);

function getMarkerKind(
  name: string,
  role: ElementRole | undefined,
  isLink: boolean,
  parent: OpenElement,
): OpenElement['markerKind'] {
  if (role === 'page-break' || role === 'line-number' || role === 'backlink' || role === 'note-marker')
    return role;
  if (role === 'note' && name === 'span') return 'note';
  if (name === 'sup') return parent.isInLink ? 'note-marker' : 'superscript';
  return isLink && parent.name === 'sup' ? 'note-marker' : null;
}

function takeListMarker(list: OpenElement, { value }: Attributes): string {
  if (Number(value) > 0) list.nextItemNumber = Number(value);
  const itemNumber = list.nextItemNumber++;
  if (list.listType === '1') return `${itemNumber}. `;
  const isLettered = (list.listType === 'a' || list.listType === 'A') && itemNumber <= 26;
  return isLettered ? `${String.fromCharCode(list.listType.charCodeAt(0) + itemNumber - 1)}. ` : '• ';
}

/** Receives one content document from the parser and adds its text to `builder`, without building a tree. */
export class ContentHandler implements Partial<Handler> {
  readonly positionsByFragment = new Map<string, BlockPosition>();
  private readonly openElements: OpenElement[] = [];
  private current = ROOT_ELEMENT;
  private elementCount = 0;
  /** The number of open elements from the outermost omitted one inward. */
  private omittedDepth = 0;
  /** The text since the last boundary, and the least prominence of any part of it. */
  private rawText = '';
  private rawProminence: BlockStyle['prominence'] | null = null;
  /** The number of non-blank runs handed to the builder. */
  private runCount = 0;

  constructor(
    private readonly builder: BlockBuilder,
    private readonly fragments: LinkedFragments,
  ) {}

  onopentag(qualifiedName: string, attributes: Attributes): void {
    checkNestingDepth(this.openElements.length + this.omittedDepth + 1);
    const name = getLocalName(qualifiedName);
    // The parser reports the "]>" that ends a DOCTYPE's entity declarations as text.
    if (name === 'html' && this.elementCount === 0) this.discardText();
    const layout = getElementLayout(name);
    const role = getElementRole(attributes);
    this.markFragment(attributes.id);
    if (name === 'a') this.markFragment(attributes.name);
    if (this.omittedDepth > 0 || layout === 'omitted' || (name === 'nav' && role === 'navigation')) {
      this.omittedDepth++;
      return;
    }
    if (layout !== 'inline') this.separateElement(layout, role, attributes);
    const element = this.createElement(name, layout, role, attributes);
    // A marker's text must be alone in `rawText` when the element closes.
    if (element.markerKind !== null) this.flushText();
    element.startRunCount = this.runCount;
    this.openElements.push(this.current);
    this.current = element;
  }

  ontext(text: string): void {
    if (this.omittedDepth > 0) return;
    if (this.rawText.length > MAX_RAW_TEXT_LENGTH) this.flushText();
    this.rawText += text;
    if (this.rawProminence !== 'plain' && text.trim() !== '') this.rawProminence = this.current.prominence;
  }

  onclosetag(): void {
    if (this.omittedDepth > 0) {
      this.omittedDepth--;
      return;
    }
    const { layout, markerKind, startRunCount } = this.current;
    if (markerKind !== null && startRunCount === this.runCount) this.replaceMarkerText(markerKind);
    if (layout !== 'inline' && layout !== 'break' && markerKind !== 'page-break') {
      this.flushText();
      if (layout === 'row') this.builder.endRow();
      else this.builder.endBlock();
      if (layout === 'item') this.builder.setListMarker('');
    }
    this.current = this.openElements.pop() ?? ROOT_ELEMENT;
  }

  onend(): void {
    this.flushText();
    this.builder.finishFile();
  }

  private createElement(
    name: string,
    layout: ElementLayout,
    role: ElementRole | undefined,
    attributes: Attributes,
  ): OpenElement {
    const parent = this.current;
    const isLink = name === 'a' && attributes.href !== undefined;
    const isInVerse = parent.isInVerse || role === 'verse';
    const isVerseLine = isInVerse || role === 'verse-line';
    const isEmphasized = (role === 'title' && layout === 'block') || EMPHASIZED_ELEMENT_NAMES.has(name);
    const isBracketed = (isLink || name === 'sup') && this.rawText.endsWith('[');
    let { prominence, stanzaId } = parent;
    if (layout === 'heading') prominence = 'heading';
    else if (isEmphasized && prominence === 'plain') prominence = 'emphasized';
    if (layout !== 'inline') stanzaId = isVerseLine ? parent.id : null;
    return {
      name,
      layout,
      id: ++this.elementCount,
      prominence,
      isCode: parent.isCode || layout === 'code',
      stanzaId,
      isInVerse,
      isInLink: parent.isInLink || isLink,
      markerKind: layout === 'heading' || isBracketed ? null : getMarkerKind(name, role, isLink, parent),
      startRunCount: 0,
      nextItemNumber: layout === 'list' ? Math.max(Number(attributes.start) || 1, 1) : 0,
      listType: name === 'ol' ? (attributes.type ?? '1') : '',
    };
  }

  private separateElement(
    layout: ElementLayout,
    role: ElementRole | undefined,
    attributes: Attributes,
  ): void {
    const parent = this.current;
    if (layout === 'break' && (parent.isCode || parent.prominence === 'heading')) {
      this.rawText += parent.isCode ? '\n' : ' ';
      return;
    }
    if (role === 'page-break' && layout === 'block') {
      // The page ends here, but the paragraph around the marker does not.
      this.rawText += ' ';
      return;
    }
    this.flushText();
    if (layout === 'break') this.builder.breakLine();
    else if (layout === 'cell' && this.runCount > parent.startRunCount) this.builder.continueRow();
    else this.builder.endBlock();
    if (layout === 'item' && parent.layout === 'list' && !parent.isInVerse) {
      this.builder.setListMarker(takeListMarker(parent, attributes));
    }
  }

  private replaceMarkerText(markerKind: MarkerKind | 'note'): void {
    if (markerKind === 'note' && this.rawText.length >= MIN_INLINE_NOTE_LENGTH) {
      this.builder.deferNote(this.rawText);
      this.rawText = '';
    } else {
      this.rawText = rewriteMarker(markerKind === 'note' ? 'note-marker' : markerKind, this.rawText);
    }
    if (this.rawText.trim() === '') this.rawProminence = null;
  }

  private markFragment(id: string | undefined): void {
    if (id === undefined || this.positionsByFragment.has(id)) return;
    const startsSection = this.fragments.sectionIds.has(id);
    if (!startsSection && !this.fragments.pageIds.has(id)) return;
    this.flushText();
    if (startsSection) this.builder.endBlockAtLineStart();
    this.positionsByFragment.set(id, this.builder.markPosition());
  }

  private flushText(): void {
    if (this.rawText === '') return;
    const { isCode, stanzaId } = this.current;
    this.builder.addText(this.rawText, { prominence: this.rawProminence ?? 'plain', isCode, stanzaId });
    if (this.rawProminence !== null) this.runCount++;
    this.discardText();
  }

  private discardText(): void {
    this.rawText = '';
    this.rawProminence = null;
  }
}
