import { computeDotProduct } from './vector-math';
import { fitWhitening } from './whitening';

describe('fitWhitening', () => {
  const samples = [
    [1, 2, 0],
    [3, 5, 1],
    [4, 4, -2],
    [8, 9, 3],
    [0, 1, 7],
  ].map((values) => Float64Array.from(values));
  const whitenedSamples = samples.map(fitWhitening(samples));
  const columns = [0, 1, 2].map((index) => whitenedSamples.map((sample) => sample[index]));
  const zero = expect.closeTo(0, 10);
  const one = expect.closeTo(1, 10);

  it('gives the samples a zero mean', () => {
    expect(columns.map((column) => column.reduce((sum, value) => sum + value))).toEqual([zero, zero, zero]);
  });

  it('gives the samples an identity covariance', () => {
    const covariance = columns.map((left) =>
      columns.map((right) => computeDotProduct(left, right) / samples.length),
    );

    expect(covariance).toEqual([
      [one, zero, zero],
      [zero, one, zero],
      [zero, zero, one],
    ]);
  });
});
