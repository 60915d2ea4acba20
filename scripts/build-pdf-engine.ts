// Writes the page that the hidden WebView shows. Runs after `npm install` and before each development build.
import { mkdirSync, writeFileSync } from 'node:fs';
import { buildEngineHtml } from './pdf-engine/engine-html';

mkdirSync('pdf-engine/dist', { recursive: true });
writeFileSync('pdf-engine/dist/engine.html', buildEngineHtml());
