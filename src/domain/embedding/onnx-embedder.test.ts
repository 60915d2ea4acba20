import { createNodeOnnxRuntime } from '../../../scripts/node-adapters/node-onnx-runtime';
import { createOnnxEmbedder } from './onnx-embedder';
import { EMBEDDING_TEST_VECTOR } from './test-vector';
import { tokenizeText } from './tokenizer';

const embedder = createOnnxEmbedder(createNodeOnnxRuntime());

const embedChunks = (...texts: string[]) => embedder.embedChunks(texts.map(tokenizeText));
const embedQuery = (text: string) => embedder.embedQuery(tokenizeText(text));

async function computeSimilarity(queryText: string, chunkText: string): Promise<number> {
  const query = await embedQuery(queryText);
  const [chunk] = await embedChunks(chunkText);
  return query.reduce((sum, value, index) => sum + value * chunk[index], 0);
}

function createDistinctWords(wordCount: number): string {
  return Array.from({ length: wordCount }, (_, index) => index.toString(36)).join(' ');
}

describe('embedding vectors', () => {
  it('reproduces the test vector', async () => {
    const { queryText, leadingValues, tolerance } = EMBEDDING_TEST_VECTOR;

    const embedding = await embedQuery(queryText);

    const errors = leadingValues.map((value, index) => Math.abs(value - embedding[index]));
    expect(Math.max(...errors)).toBeLessThan(tolerance);
  });

  it.each([
    ['one word', 'honey'],
    ['one unknown word', 'zzyzxq'],
    ['only stop words', 'of the'],
    ['one word repeated 20,000 times', 'honey '.repeat(20_000)],
    ['20,000 distinct words', createDistinctWords(20_000)],
    ['a word of 10,000 characters', 'ab'.repeat(5000)],
  ])('gives unit vectors for %s', async (_description, text) => {
    const [chunk] = await embedChunks(text);
    const query = await embedQuery(text);

    expect([Math.hypot(...chunk), Math.hypot(...query)]).toEqual([
      expect.closeTo(1, 5),
      expect.closeTo(1, 5),
    ]);
  });

  it('gives a zero vector for text without terms', async () => {
    expect(await embedChunks('* * *')).toEqual([new Float32Array(384)]);
  });

  it('gives a chunk the same vector in any batch', async () => {
    const [alone] = await embedChunks('Bees make honey.');

    const [, inBatch] = await embedChunks(createDistinctWords(500), 'Bees make honey.');

    expect(inBatch).toEqual(alone);
  });
});

describe('similarity', () => {
  it.each([
    ['synonyms', 'physician', 'The doctor examined her patient.', 'The farmer ploughed his field.'],
    ['an unknown name', 'Vrunzelbach', 'We met Vrunzelbach at noon.', 'We met Oskrapolis at noon.'],
    ['a German inflection', 'Bienenstöcke', 'Der Bienenstock steht dort.', 'Der Apfelbaum steht dort.'],
    ['a Russian inflection', 'пчеловод', 'Пчеловоды работают летом.', 'Строители работают летом.'],
    ['a Chinese word', '蜂蜜', '他们在山上采集蜂蜜', '他们在山上修建房屋'],
    ['a German noun, not its stop words', 'Wo ist der Honig?', 'Honig schmeckt gut.', 'Wo ist der Bahnhof?'],
    [
      'an English word that is a German stop word',
      'gut',
      'gut flora, gut bacteria',
      'soil flora, soil bacteria',
    ],
  ])('matches %s', async (_description, query, relevantChunk, otherChunk) => {
    const otherSimilarity = await computeSimilarity(query, otherChunk);

    expect(await computeSimilarity(query, relevantChunk)).toBeGreaterThan(otherSimilarity + 0.1);
  });
});

describe('load', () => {
  function createFailingOnceEmbedder() {
    const runtime = createNodeOnnxRuntime();
    jest.spyOn(runtime, 'loadModel').mockRejectedValueOnce(new Error('no native module'));
    return createOnnxEmbedder(runtime);
  }

  it('loads the model once for concurrent calls', async () => {
    const runtime = createNodeOnnxRuntime();
    const loadModel = jest.spyOn(runtime, 'loadModel');
    const unloadedEmbedder = createOnnxEmbedder(runtime);

    await Promise.all([unloadedEmbedder.load(), unloadedEmbedder.load()]);

    expect(loadModel).toHaveBeenCalledTimes(1);
  });

  it('rejects with embedding-unavailable when the runtime fails', async () => {
    await expect(createFailingOnceEmbedder().load()).rejects.toMatchObject({ code: 'embedding-unavailable' });
  });

  it('tries again after a failure', async () => {
    const failingEmbedder = createFailingOnceEmbedder();
    await expect(failingEmbedder.load()).rejects.toThrow();

    await expect(failingEmbedder.load()).resolves.toBeUndefined();
  });
});
