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

type FileFinder = (path: string) => ZipEntry | undefined;

function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Generators get the directory of a link wrong, so the first spine file of that name is accepted too. */
function createFileFinder(archive: EpubArchive, spine: ZipEntry[]): FileFinder {
  const entriesByFileName = new Map([...spine].reverse().map((entry) => [getFileName(entry.name), entry]));
  return (path) => archive.findEntry(path) ?? entriesByFileName.get(getFileName(path));
}

function resolveLinks(trees: NavigationTrees, basePath: string, findFile: FileFinder): Navigation {
  const flattenNodes = (nodes: NavigationNode[], parent: NavigationEntry | null): NavigationEntry[] =>
    nodes.flatMap(({ label, href, children }) => {
      const link = href ? resolveHref(basePath, href) : undefined;
      const entry = link && findFile(link.path);
      const navigationEntry = { label, parent, target: entry ? { entry, fragment: link.fragment } : null };
      return [navigationEntry, ...flattenNodes(children, navigationEntry)];
    });
  return { toc: flattenNodes(trees.toc, null), pageList: flattenNodes(trees.pageList, null) };
}

/** Reads the EPUB 3 navigation document, or the NCX if that has no usable table of contents. */
export async function readNavigation(
  archive: EpubArchive,
  { spine, navEntry, ncxEntry }: PackageDocument,
): Promise<Navigation> {
  const findFile = createFileFinder(archive, spine);
  const navigation = navEntry
    ? resolveLinks(parseNav(await readXmlTree(archive, navEntry, 'xhtml')), navEntry.name, findFile)
    : { toc: [], pageList: [] };
  if (!ncxEntry || navigation.toc.some((entry) => entry.target)) return navigation;
  return resolveLinks(parseNcx(await readXmlTree(archive, ncxEntry, 'xml')), ncxEntry.name, findFile);
}
