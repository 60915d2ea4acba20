// Usage: npm run build:icons
// Draws the app icon, the Android adaptive layers and the splash images into assets/icons.
import { launchChromium } from './browser/chromium';

const IMAGE_SIZE = 1024;

interface Palette {
  front: string;
  middle: string;
  back: string;
  marks: string;
}

const ON_GREEN: Palette = { front: '#F7F5EF', middle: '#C8674F', back: '#E0AC45', marks: '#1D5C49' };
const ON_LIGHT: Palette = { front: '#1D5C49', middle: '#8A3B2E', back: '#946A1C', marks: '#F7F5EF' };
const ON_DARK: Palette = { front: '#83D2B2', middle: '#C8674F', back: '#E0AC45', marks: '#0A251C' };
const LUMINANCE_MASK: Palette = { front: '#FFFFFF', middle: '#A0A0A0', back: '#606060', marks: '#000000' };

/** Three fanned books, the first marked with a quotation mark and two lines. `scale` 1 suits the iOS icon. */
function drawBooks({ front, middle, back, marks }: Palette, scale: number): string {
  const drawBook = (fill: string, transform: string): string =>
    `<rect x="228" y="240" width="384" height="536" rx="40" fill="${fill}" transform="${transform}"/>`;
  const drawQuoteMark = (x: number): string =>
    `<path transform="translate(${x} 446)" d="M-44 0a44 44 0 1 0 40-44q4-30 38-46l-10-20Q-44-78-44 0z"/>`;
  return `<g transform="translate(512 512) scale(${scale}) translate(-544 -512)">
    ${drawBook(back, 'translate(112 0) rotate(11 420 776)')}
    ${drawBook(middle, 'translate(56 0) rotate(5.5 420 776)')}
    ${drawBook(front, 'translate(0 0)')}
    <g fill="${marks}">
      <rect x="272" y="240" width="8" height="536" opacity="0.25"/>
      ${drawQuoteMark(380)}${drawQuoteMark(492)}
      <rect x="336" y="562" width="212" height="30" rx="15"/>
      <rect x="336" y="626" width="140" height="30" rx="15"/>
    </g>
  </g>`;
}

// Android may crop an adaptive layer to the central 61% of its width.
const ADAPTIVE_SCALE = 0.74;
const SPLASH_SCALE = 1.1;

const IMAGES: Record<string, string> = {
  icon: `<rect width="100%" height="100%" fill="#1D5C49"/>${drawBooks(ON_GREEN, 1.08)}`,
  'adaptive-foreground': drawBooks(ON_GREEN, ADAPTIVE_SCALE),
  'adaptive-monochrome': `<mask id="books">${drawBooks(LUMINANCE_MASK, ADAPTIVE_SCALE)}</mask>
    <rect width="100%" height="100%" mask="url(#books)"/>`,
  splash: drawBooks(ON_LIGHT, SPLASH_SCALE),
  'splash-dark': drawBooks(ON_DARK, SPLASH_SCALE),
};

async function buildIcons(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [name, content] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin:0"><svg width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">${content}</svg>`,
    );
    await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void buildIcons();
