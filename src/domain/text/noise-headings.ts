import { indexKeywords } from './keyword-table';

export type NoiseKind = 'contents' | 'index' | 'references' | 'copyright' | 'licence';

// In lowercase and separated by "|". A heading must consist of one of them, apart from its number.
const HEADINGS_BY_KIND: Record<NoiseKind, string> = {
  contents: `contents|table of contents|the contents|brief contents|detailed contents|contents in detail|toc|list of figures|list of tables|list of illustrations|list of examples|illustrations
    |table des matières|sommaire|table des figures|liste des tableaux|inhalt|inhaltsverzeichnis|abbildungsverzeichnis|tabellenverzeichnis
    |índice general|índice de contenidos|contenido|contenidos|tabla de contenidos|sumario|sumário|conteúdo|indice generale|sommario|inhoud|inhoudsopgave
    |spis treści|obsah|innehåll|indhold|innhold|sisällys|içindekiler|tartalomjegyzék|cuprins|содержание|оглавление|зміст|περιεχόμενα
    |目次|目录|目錄|목차|차례|المحتويات|جدول المحتويات|فهرس المحتويات|תוכן עניינים|תוכן העניינים|विषय सूची`,
  index: `index|general index|subject index|author index|name index|concept index|function index|function and variable index|alphabetical index|index of names|index of subjects|index of terms|index of first lines
    |register|sachregister|personenregister|stichwortverzeichnis|sachverzeichnis|symbolverzeichnis|índice|indice|índice alfabético|índice analítico|índice remissivo|indice analitico|skorowidz|indeks|rejstřík|dizin
    |предметный указатель|алфавитный указатель|указатель|ευρετήριο|索引|색인|찾아보기|الفهرس|فهرس|מפתח`,
  references: `references|reference list|bibliography|select bibliography|selected bibliography|works cited|literature cited|cited literature|references cited|references and notes|notes and references
    |références|références bibliographiques|bibliographie|literatur|literaturverzeichnis|quellenverzeichnis|referencias|referencias bibliográficas|bibliografía|referências|referências bibliográficas|bibliografia|riferimenti bibliografici
    |referenties|literatuur|bibliografie|literatura|referenser|litteratur|lähteet|kaynakça|kaynaklar|irodalomjegyzék|литература|список литературы|библиография|список літератури|βιβλιογραφία
    |参考文献|參考文獻|引用文献|文献|참고문헌|참고 문헌|المراجع|المصادر والمراجع|ביבליוגרפיה`,
  copyright: `copyright|copyright page|copyright notice|uncopyright|imprint|colophon|legal notice|legal notices|mentions légales|impressum|página de créditos|aviso legal|nota legal|colofón|colofon
    |авторские права|выходные данные|奥付|版权信息|版权页|版權頁|판권|حقوق النشر`,
  licence: `license|licence|licenses|licences|license agreement|the full project gutenberg license|lizenz|licencia|licença|licenza|licentie|licencja|лицензия|ライセンス|许可证|라이선스|الرخصة
    |gnu free documentation license|gnu general public license|the gnu general public license|gnu lesser general public license|apache license|mit license`,
};

const KINDS_BY_HEADING = indexKeywords(HEADINGS_BY_KIND, '|');

const SECTION_NUMBER =
  /^(?:(?:appendix|annexe?|anhang|apéndice|chapter|приложение) )?(?:\d+|[a-z]|[ivxl]+)(?: \d+)* /;
const MAX_HEADING_LENGTH = 80;

/** Returns the kind of boilerplate that `heading` is the usual title of, in about twenty languages. */
export function classifyNoiseHeading(heading: string): NoiseKind | null {
  if (heading.length > MAX_HEADING_LENGTH) return null;
  const words = heading
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\d]+/gu, ' ')
    .trim();
  // The last form is for letter-spaced headings, such as "目 次".
  const forms = [words, words.replace(SECTION_NUMBER, ''), words.replaceAll(' ', '')];
  return forms.map((form) => KINDS_BY_HEADING.get(form)).find((kind) => kind !== undefined) ?? null;
}
