// Usage: npm run build:licences
// Collects the licences of the runtime dependencies into assets/licences.json, for the Licences screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';

interface Licence {
  name: string;
  licence: string;
  paragraphs: string[];
}

const LICENCE_FILE_PATTERN = /^(licen[cs]e|notice)[^/]*$|^dist\/3rd-party/i;

const WORD_VECTORS_LICENCE: Licence = {
  name: 'GloVe word vectors',
  licence: 'PDDL-1.0',
  paragraphs: [
    'The embedding model is built from the GloVe Common Crawl vectors by Jeffrey Pennington, Richard Socher and Christopher D. Manning (Stanford University), made available under the Public Domain Dedication and License v1.0.',
  ],
};

/** Removes comment markers and hard line wraps, so that the text reflows on a phone. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^\/\//gm, '')
    .split(/\n\s*\n|\n(?= *\d\. )/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

function readLicence(name: string): Licence {
  const directory = path.join('node_modules', name);
  const { license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as {
    license: string;
  };
  const paragraphs = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => LICENCE_FILE_PATTERN.test(fileName))
    .flatMap((fileName) => splitParagraphs(readFileSync(path.join(directory, fileName), 'utf8')));
  return {
    name,
    licence: license,
    paragraphs:
      paragraphs.length > 0 ? paragraphs : [`Distributed by its authors under the ${license} licence.`],
  };
}

const licences = [WORD_VECTORS_LICENCE, ...Object.keys(dependencies).map(readLicence)];
writeFileSync('assets/licences.json', `${JSON.stringify(licences, null, 2)}\n`);
