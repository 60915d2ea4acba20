import { createProse } from '../../../test/fixtures/text-fixture';
import type { ParsedSection } from '../parsed-document';
import { detectNoise } from './noise-detection';

function createSection(heading: string, texts: string[]): ParsedSection {
  const paragraphs = texts.map((text) => ({ text, isSubheading: false, positions: [] }));
  return { heading, parentIndex: null, locator: '', paragraphs };
}

const PROSE = [1, 2, 3, 4, 5, 6].map((seed) => createProse(60, seed));
const CONTENTS = [
  'Preface . . . . . . . 1',
  'Tides . . . . . . . 9',
  'Birds . . . . . . . 24',
  'Mud . . . . . . . 51',
  'Eels . . . . . . . 78',
];
const INDEX = ['avocet, 88, 91', 'brine, 4', 'curlew, 52–54, 130', 'dunlin, 17', 'eelgrass, 9, 60', 'fog, 3'];
const CITATIONS = [
  'Arden, P. (1998). Tidal creeks. Marsh Studies, 12(3), 44–61.',
  'Bell JK, Cole M. Salt tolerance in grasses. J Coast Ecol. 2004;7:101–9.',
  '[3] R. Dunn and T. Eve, “Wading birds,” in Proceedings of the Estuary Meeting, 2011, pp. 5–12.',
  'Ада Фролова. 2015. Солёные болота. doi:10.1000/182',
  'Gray, Helen. The Saltings. Harbor Press, 1976.',
];

describe('detectNoise', () => {
  it.each([
    ['Table of Contents', 'contents'],
    ['Inhaltsverzeichnis', 'contents'],
    ['目 次', 'contents'],
    ['Appendix C: Concept Index', 'index'],
    ['7. REFERENCES', 'references'],
    ['Список литературы', 'references'],
    ['المراجع', 'references'],
    ['Mentions légales', 'copyright'],
    ['GNU Free Documentation License', 'licence'],
  ])('recognizes the heading "%s"', (heading, expected) => {
    expect(detectNoise(createSection(heading, ['First entry', 'Second entry']))).toBe(expected);
  });

  it.each([
    ['contents', CONTENTS],
    ['contents', ['1.1 Tides', '1.2 Birds', '2.1 Mud', '2.2 Eels', 'Chapter 3 Winter']],
    ['index', INDEX],
    ['references', CITATIONS],
    ['references', [CITATIONS[0]]],
    ['copyright', ['Copyright © 2019 Helen Gray', 'All rights reserved.', 'ISBN 978-0-00-000000-2']],
    [
      'licence',
      ['This program is free software; you may copy it under the terms of the General Public License.'],
    ],
  ])('recognizes %s by content alone', (expected, texts) => {
    expect(detectNoise(createSection('Pages 1–10', texts))).toBe(expected);
  });

  it('reads "Índice" above a table of contents as contents', () => {
    expect(detectNoise(createSection('Índice', CONTENTS))).toBe('contents');
  });

  it.each(['Index', 'References', 'Contents', 'Copyright', 'License'])(
    'accepts a chapter of prose headed "%s"',
    (heading) => {
      expect(detectNoise(createSection(heading, PROSE))).toBeNull();
    },
  );

  it.each([
    ['a table of figures', ['Rice | 17', 'Molasses | 73', 'Rye | 4', 'Pork | 22', 'Flour | 8', 'Lard | 65']],
    ['prose that cites its sources', PROSE.map((text) => `Arden (1998) agrees. ${text}`)],
    ['numbered steps', ['1. Boil water', '2. Add salt', '3. Add rice', '4. Cover', '5. Wait']],
    [
      'an abstract above a licence notice',
      [PROSE[0], '© 2015 Gray. Distributed under the terms of a Creative Commons licence.'],
    ],
    ['a chapter that ends with a few citations', [...PROSE, ...CITATIONS]],
  ])('accepts %s', (_name, texts) => {
    expect(detectNoise(createSection('Economy', texts))).toBeNull();
  });
});
