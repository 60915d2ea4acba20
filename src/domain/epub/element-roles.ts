import { indexKeywords } from '../text/keyword-table';
import type { Attributes } from './xml-tree';

/** How an element separates its text from the text around it. */
export type ElementLayout =
  'inline' | 'block' | 'heading' | 'code' | 'list' | 'item' | 'row' | 'cell' | 'break' | 'omitted';

/** What an element's semantics or class say about its text. */
export type ElementRole =
  | 'navigation'
  | 'page-break'
  | 'line-number'
  | 'backlink'
  | 'note-marker'
  | 'note'
  | 'verse'
  | 'verse-line'
  | 'title';

const ELEMENT_NAMES_BY_LAYOUT: Partial<Record<ElementLayout, string>> = {
  block:
    'address article aside blockquote body caption center dd details div dl dt fieldset figcaption figure footer header hgroup hr legend main nav p section summary table text',
  heading: 'h1 h2 h3 h4 h5 h6',
  code: 'pre',
  list: 'ol ul',
  item: 'li',
  row: 'tr',
  cell: 'td th',
  break: 'br',
  // Ruby readings, MathML's second copy of a formula, and text that a reading system does not display.
  omitted: 'rt rp rtc annotation annotation-xml title script style template desc metadata',
};

const LAYOUTS_BY_ELEMENT_NAME = indexKeywords(ELEMENT_NAMES_BY_LAYOUT, ' ');

// Tokens of epub:type, role and class: the EPUB and DPUB-ARIA vocabularies, and the class names of Sphinx,
// Pandoc, DocBook, SiSU and Project Gutenberg.
const TOKENS_BY_ROLE: Record<ElementRole, string> = {
  navigation: 'toc doc-toc page-list doc-pagelist landmarks loi lot',
  'page-break': 'pagebreak doc-pagebreak pagenum pageno page-number x-ebookmaker-pageno',
  'line-number': 'lnum linenum lineno linenos line-number ocn',
  backlink: 'backlink doc-backlink footnote-back headerlink',
  'note-marker': 'noteref doc-noteref footnote-ref footnote-reference fnanchor brackets',
  note: 'footnote doc-footnote sidenote marginnote',
  verse: 'z3998:verse z3998:poem z3998:song poem poetry verse stanza linegroup line-block lg',
  'verse-line': 'line verse-line',
  title: 'title subtitle bridgehead heading subhead subheading rubric admonition-title chapter-title',
};

const ROLES_BY_TOKEN = indexKeywords(TOKENS_BY_ROLE, ' ');

export function getElementLayout(name: string): ElementLayout {
  return LAYOUTS_BY_ELEMENT_NAME.get(name) ?? 'inline';
}

// Finds a whole token without splitting the value, which most elements have and few match.
const ROLE_TOKEN = new RegExp(`(?:^| )(${[...ROLES_BY_TOKEN.keys()].join('|')})(?= |$)`, 'i');

function findRole(attributeValue: string | undefined): ElementRole | undefined {
  const match = attributeValue === undefined ? null : ROLE_TOKEN.exec(attributeValue);
  return match ? ROLES_BY_TOKEN.get(match[1].toLowerCase()) : undefined;
}

export function getElementRole(attributes: Attributes): ElementRole | undefined {
  return findRole(attributes['epub:type']) ?? findRole(attributes.role) ?? findRole(attributes.class);
}
