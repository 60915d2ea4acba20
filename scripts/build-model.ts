// Usage: npm run build:model -- VOCAB_DIRECTORY
// Rebuilds assets/model from the GloVe vectors of spaCy's en_core_web_lg 3.8.0. See docs/embedding-model.md.
import fs from 'node:fs';
import path from 'node:path';
import { buildEncoderModel } from './build-model/encoder-graph';
import { buildScorerModel } from './build-model/scorer-graph';
import { readWordVectors } from './build-model/spacy-vocabulary';
import { buildStemVectors } from './build-model/stem-vectors';
import { buildTermTable } from './build-model/term-table';

const OUTPUT_DIRECTORY = 'assets/model';

function writeAsset(fileName: string, content: Uint8Array | string): void {
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  fs.writeFileSync(filePath, content);
  console.log(`${filePath}: ${fs.statSync(filePath).size} bytes`);
}

const vocabDirectory = process.argv[2];
if (vocabDirectory === undefined) {
  console.error('Usage: npm run build:model -- VOCAB_DIRECTORY');
  process.exit(2);
}

const table = buildTermTable(buildStemVectors(readWordVectors(vocabDirectory)));
writeAsset('vocabulary.txt', table.map(({ term }) => term).join('\n'));
writeAsset('encoder.onnx', buildEncoderModel(table));
writeAsset('scorer.onnx', buildScorerModel());
