import { buildSync } from 'esbuild';

// The page can run its one inline script and compile WebAssembly. It can load and submit nothing.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; base-uri 'none'; form-action 'none'";

/** Bundles the engine page into one HTML string. esbuild escapes any "</script" in the code. */
export function buildEngineHtml(): string {
  const { outputFiles } = buildSync({
    entryPoints: ['pdf-engine/page-entry.ts'],
    bundle: true,
    write: false,
    minify: true,
    format: 'iife',
    // The first WebViews that support 'wasm-unsafe-eval'.
    target: ['chrome97', 'safari16'],
    // PDFium's loader reads import.meta.url only to locate a binary that the app passes in.
    define: { 'import.meta.url': '""' },
  });
  return (
    '<!doctype html><meta charset="utf-8">' +
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">` +
    `<script>${outputFiles[0].text}</script>`
  );
}
