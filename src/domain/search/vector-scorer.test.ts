import { createNodeOnnxRuntime } from '../../../scripts/node-adapters/node-onnx-runtime';
import { createOnnxVectorScorer } from './vector-scorer';

/** Returns rows of 384 values that start with the given values and continue with zeros. */
function createMatrix(...rows: number[][]): Float32Array {
  const matrix = new Float32Array(rows.length * 384);
  rows.forEach((row, index) => matrix.set(row, index * 384));
  return matrix;
}

/** Returns a scorer, and a function that gives the matrix data of its first run. */
async function createObservedScorer() {
  const runtime = createNodeOnnxRuntime();
  const model = await runtime.loadModel('scorer');
  const run = jest.spyOn(model.session, 'run');
  const scorer = createOnnxVectorScorer({ ...runtime, loadModel: async () => model });
  return { scorer, getMatrixData: () => run.mock.calls[0][0].matrix.data };
}

describe('computeDotProducts', () => {
  const query = createMatrix([2, 3]);

  it('returns the dot product of the query with each row', async () => {
    const scorer = createOnnxVectorScorer(createNodeOnnxRuntime());

    const dotProducts = await scorer.computeDotProducts(createMatrix([1, 0], [1, -1], []), query);

    expect([...dotProducts]).toEqual([2, -1, 0]);
  });

  it('returns no values for a matrix without rows', async () => {
    const scorer = createOnnxVectorScorer(createNodeOnnxRuntime());

    expect(await scorer.computeDotProducts(createMatrix(), query)).toHaveLength(0);
  });

  it('does not copy a matrix that starts at the start of its buffer', async () => {
    const { scorer, getMatrixData } = await createObservedScorer();
    const matrix = createMatrix([1], [5]).subarray(0, 384);

    await scorer.computeDotProducts(matrix, query);

    expect(getMatrixData()).toBe(matrix);
  });

  it('copies a matrix with a byte offset, which the phone runtime would ignore', async () => {
    const { scorer, getMatrixData } = await createObservedScorer();

    await scorer.computeDotProducts(createMatrix([1], [5]).subarray(384), query);

    expect(getMatrixData()).toHaveProperty('byteOffset', 0);
  });
});
