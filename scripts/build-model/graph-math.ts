import { DataType, type GraphBuilder } from './graph-builder';

const MIN_DIVISOR = 1e-20;

function addDotProduct(graph: GraphBuilder, left: string, right: string): string {
  return graph.addNode('Gemm', [left, right], { transB: 1 });
}

/** Gives 0 for 0 / 0, which occurs once conjugate gradient has converged. */
function addSafeDivision(graph: GraphBuilder, dividend: string, divisor: string): string {
  return graph.addNode('Div', [dividend, graph.addNode('Max', [divisor, graph.addScalar(MIN_DIVISOR)])]);
}

/** Returns `base + scale * vector`. */
export function addScaledSum(graph: GraphBuilder, base: string, scale: string, vector: string): string {
  return graph.addNode('Add', [base, graph.addNode('Mul', [scale, vector])]);
}

/** Returns the `rows` of an int8 `table`, as floats. */
export function addInt8Lookup(
  graph: GraphBuilder,
  table: readonly ArrayLike<number>[],
  rows: string,
): string {
  return graph.addNode('Cast', [graph.addNode('Gather', [graph.addInt8Matrix(table), rows])], {
    to: DataType.FLOAT,
  });
}

export function addNormalization(graph: GraphBuilder, rowVector: string): string {
  return addSafeDivision(
    graph,
    rowVector,
    graph.addNode('Sqrt', [addDotProduct(graph, rowVector, rowVector)]),
  );
}

/**
 * Solves `A x = rightHandSide` for a row vector x, by `iterationCount` unrolled conjugate-gradient steps
 * from x = 0. `addProduct` adds the nodes that multiply a row vector by the positive definite matrix A.
 */
export function addConjugateGradient(
  graph: GraphBuilder,
  addProduct: (vector: string) => string,
  rightHandSide: string,
  iterationCount: number,
): string {
  let solution = graph.addScalar(0);
  let residual = rightHandSide;
  let direction = residual;
  let squaredNorm = addDotProduct(graph, residual, residual);
  for (let iteration = 1; iteration <= iterationCount; iteration++) {
    const product = addProduct(direction);
    const stepSize = addSafeDivision(graph, squaredNorm, addDotProduct(graph, direction, product));
    solution = addScaledSum(graph, solution, stepSize, direction);
    if (iteration === iterationCount) break;
    residual = graph.addNode('Sub', [residual, graph.addNode('Mul', [stepSize, product])]);
    const nextSquaredNorm = addDotProduct(graph, residual, residual);
    direction = addScaledSum(
      graph,
      residual,
      addSafeDivision(graph, nextSquaredNorm, squaredNorm),
      direction,
    );
    squaredNorm = nextSquaredNorm;
  }
  return solution;
}
