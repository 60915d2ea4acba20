import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createNodeOnnxRuntime } from '../../../scripts/node-adapters/node-onnx-runtime';
import { createOnnxEmbedder } from './onnx-embedder';
import { getCodeRows } from './term-hash';
import { tokenizeText } from './tokenizer';

// Stored embeddings and exported bundles depend on these. Never edit an entry: when the fingerprint changes,
// raise the revision in MODEL_NAME, add its entry, and update test-vector.ts and docs/embedding-model.md.
const FINGERPRINT_BY_MODEL_NAME: Record<string, string> = {
  'glove-ridge-384-r2': 'b06a4f784c185120fe1ec6e3e8c11a30626aa1e1972eabfda92f6d631649889f',
};

// Exercises every tokenizer rule.
const SAMPLE_TEXT = `The beekeepers' generously dying skies, well-known since 1851.¹ H₂O™ ﬁne ＤＮＡ Ⅳ ❤️ MP3s
Bienenstöcke Straße déjà Пчеловоды μέλισσες والعَسَل للنحل 养蜂人 はちみつ 양봉가 น้ำผึ้ง मधुमक्खी`;

function computeFingerprint(): string {
  const vocabulary = readFileSync('assets/model/vocabulary.txt', 'utf8');
  // Tokenizing the vocabulary as words detects a change of the stemmer.
  const { terms } = tokenizeText(`${SAMPLE_TEXT}\n${vocabulary}`);
  return createHash('sha256')
    .update(readFileSync('assets/model/encoder.onnx'))
    .update(vocabulary)
    .update(JSON.stringify([terms, tokenizeText(SAMPLE_TEXT).terms.map(getCodeRows)]))
    .digest('hex');
}

it('has a new model name for every change of the model files, tokenizer or term hash', () => {
  const { modelName } = createOnnxEmbedder(createNodeOnnxRuntime());

  expect(computeFingerprint()).toBe(FINGERPRINT_BY_MODEL_NAME[modelName]);
});
