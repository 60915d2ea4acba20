export interface LinkTarget {
  /** Relative to the root of the archive. */
  path: string;
  /** Empty for the start of the file. */
  fragment: string;
}

function decodePercentEscapes(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    // An href such as "100%.xhtml" was never encoded.
    return text;
  }
}

/** Resolves `href` as written in the file at `basePath`. */
export function resolveHref(basePath: string, href: string): LinkTarget {
  const [location, encodedFragment = ''] = href.trim().split('#');
  const fragment = decodePercentEscapes(encodedFragment);
  if (location === '') return { path: basePath, fragment };

  const segments = location.startsWith('/') ? [] : basePath.split('/').slice(0, -1);
  for (const segment of decodePercentEscapes(location).split(/[/\\]/)) {
    if (segment === '..') segments.pop();
    else if (segment !== '.' && segment !== '') segments.push(segment);
  }
  return { path: segments.join('/'), fragment };
}
