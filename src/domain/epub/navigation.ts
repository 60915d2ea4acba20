// https://www.w3.org/TR/epub-33/#sec-nav and https://idpf.org/epub/20/spec/OPF_2.0.1_draft.htm#Section2.4.1
import type { ZipEntry } from '../zip/zip-format';
import type { EpubArchive } from './epub-archive';
import { resolveHref } from './href';
import type { PackageDocument } from './package-document';
import {
  findElements,
  getChildElements,
  getElementText,
  hasToken,
  readXmlTree,
  type XmlElement,
} from './xml-tree';

export interface NavigationEntry {
  label: string;
  parent: NavigationEntry | null;
  /** Null for an entry that only groups others, and for a link to a file that the archive lacks. */
  target: { entry: ZipEntry; fragment: string } | null;
}

/** Both lists are flat, with each parent before its children. */
export interface Navigation {
  toc: NavigationEntry[];
  pageList: NavigationEntry[];
}

interface NavigationNode {
  label: string;
  href: string | undefined;
  children: NavigationNode[];
}

interface NavigationTrees {
  toc: NavigationNode[];
  pageList: NavigationNode[];
}

function parseNavItems(parent: XmlElement | undefined): NavigationNode[] {
  return (parent ? findElements(parent, 'li') : []).map((item) => {
    const ownChildren = item.children.filter(
      (child) => typeof child === 'string' || !/^[ou]l$/.test(child.name),
    );
    const labelElement = { ...item, children: ownChildren };
    const link = findElements(labelElement, 'a').at(0);
    return {
      label: getElementText(labelElement) || (link?.attributes.title ?? ''),
      href: link?.attributes.href,
      children: parseNavItems(item),
    };
  });
}

function parseNav(root: XmlElement): NavigationTrees {
  const navs = findElements(root, 'nav');
  const findNav = (type: string): XmlElement | undefined =>
    navs.find((nav) => hasToken(nav.attributes['epub:type'], type));
  const untypedNav = navs.find((nav) => nav.attributes['epub:type'] === undefined);
  return { toc: parseNavItems(findNav('toc') ?? untypedNav), pageList: parseNavItems(findNav('page-list')) };
}

function parseNcxPoints(parent: XmlElement, name: string): NavigationNode[] {
  return findElements(parent, name).map((point) => ({
    label: getElementText(getChildElements(point, 'navlabel').at(0)),
    href: getChildElements(point, 'content').at(0)?.attributes.src,
    children: parseNcxPoints(point, name),
  }));
}

function parseNcx(root: XmlElement): NavigationTrees {
  return { toc: parseNcxPoints(root, 'navpoint'), pageList: parseNcxPoints(root, 'pagetarget') };
}

function flattenNodes(
  archive: EpubArchive,
  basePath: string,
  rootNodes: NavigationNode[],
): NavigationEntry[] {
  const entries: NavigationEntry[] = [];
  const addEntries = (nodes: NavigationNode[], parent: NavigationEntry | null): void => {
    for (const { label, href, children } of nodes) {
      const link = href ? resolveHref(basePath, href) : undefined;
      const entry = link && archive.findEntry(link.path);
      const navigationEntry = { label, parent, target: entry ? { entry, fragment: link.fragment } : null };
      entries.push(navigationEntry);
      addEntries(children, navigationEntry);
    }
  };
  addEntries(rootNodes, null);
  return entries;
}

async function readNavigationFile(
  archive: EpubArchive,
  entry: ZipEntry | undefined,
  format: 'nav' | 'ncx',
): Promise<Navigation> {
  if (!entry) return { toc: [], pageList: [] };
  const { toc, pageList } =
    format === 'nav'
      ? parseNav(await readXmlTree(archive, entry, 'xhtml'))
      : parseNcx(await readXmlTree(archive, entry, 'xml'));
  return {
    toc: flattenNodes(archive, entry.name, toc),
    pageList: flattenNodes(archive, entry.name, pageList),
  };
}

/** Reads the EPUB 3 navigation document, or the NCX if that has no usable table of contents. */
export async function readNavigation(
  archive: EpubArchive,
  { navEntry, ncxEntry }: PackageDocument,
): Promise<Navigation> {
  const navigation = await readNavigationFile(archive, navEntry, 'nav');
  return navigation.toc.some((entry) => entry.target)
    ? navigation
    : readNavigationFile(archive, ncxEntry, 'ncx');
}
