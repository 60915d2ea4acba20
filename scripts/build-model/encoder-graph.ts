import { EMBEDDING_DIMENSION } from '../../src/domain/embedding/embedder';
import { CODE_BLOCK_COUNT } from '../../src/domain/embedding/term-hash';
import { CODEBOOK, TERM_VECTOR_NORM } from './codebook';
import { DataType, GraphBuilder } from './graph-builder';
import { addConjugateGradient, addInt8Lookup, addNormalization, addScaledSum } from './graph-math';
import type { TermEntry } from './term-table';
import { addTermWeights } from './term-weights-graph';

// A query has few terms, so it can fit its weights more closely, and a repeated query term counts for more.
const RIDGE = { chunk: 2, query: 0.5 };
const COUNT_EXPONENT = { chunk: 0.45, query: 0.75 };
// More iterations do not change retrieval quality.
const ITERATION_COUNT = 3;

/** Returns the [terms, 384] matrix of term vectors: a term's blocks in `table`, or else its blocks in CODEBOOK. */
function addTermMatrix(
  graph: GraphBuilder,
  table: readonly TermEntry[],
  termRows: string,
  codeRows: string,
): string {
  const blocks = [...CODEBOOK, ...table.flatMap((entry) => entry.blocks)];
  const termRowColumn = graph.addNode('Unsqueeze', [termRows, graph.addInt64s(1)]);
  const firstTermBlockRows = Array.from({ length: CODE_BLOCK_COUNT }, (_, index) => CODEBOOK.length + index);
  const tableBlockRows = graph.addNode('Add', [
    graph.addNode('Mul', [termRowColumn, graph.addInt32s(CODE_BLOCK_COUNT)]),
    graph.addInt32s(...firstTermBlockRows),
  ]);
  const isKnown = graph.addNode('Less', [termRowColumn, graph.addInt32s(table.length)]);
  const blockRows = graph.addNode('Where', [isKnown, tableBlockRows, codeRows]);
  return graph.addNode('Reshape', [
    addInt8Lookup(graph, blocks, blockRows),
    graph.addInt64s(-1, EMBEDDING_DIMENSION),
  ]);
}

/**
 * Returns the ONNX model that embeds one text. With term vectors E and term weights y, the embedding is the
 * normalized solution x of (EᵀE + ridge I) x = Eᵀy: its dot product with each term vector approximates that
 * term's weight, with less interference between terms than in the weighted sum Eᵀy.
 */
export function buildEncoderModel(table: readonly TermEntry[]): Uint8Array {
  const graph = new GraphBuilder();
  const termRows = graph.addInput('term_rows', DataType.INT32, ['terms']);
  const termCounts = graph.addInput('term_counts', DataType.FLOAT, ['terms']);
  const codeRows = graph.addInput('code_rows', DataType.INT32, ['terms', CODE_BLOCK_COUNT]);
  const isQuery = graph.addInput('is_query', DataType.INT32, [1]);
  const addParameter = ({ chunk, query }: { chunk: number; query: number }): string =>
    graph.addNode('Gather', [graph.addFloats([chunk, query]), isQuery]);

  const termMatrix = addTermMatrix(graph, table, termRows, codeRows);
  const termWeights = addTermWeights(graph, table, termRows, termCounts, addParameter(COUNT_EXPONENT));
  // RIDGE is stated for unit term vectors.
  const ridge = graph.addNode('Mul', [addParameter(RIDGE), graph.addScalar(TERM_VECTOR_NORM ** 2)]);
  const addProduct = (vector: string): string => {
    const termScores = graph.addNode('Gemm', [vector, termMatrix], { transB: 1 });
    return addScaledSum(graph, graph.addNode('MatMul', [termScores, termMatrix]), ridge, vector);
  };
  const weightedSum = graph.addNode('MatMul', [termWeights, termMatrix]);
  const solution = addConjugateGradient(graph, addProduct, weightedSum, ITERATION_COUNT);
  graph.setFloatOutput('embedding', addNormalization(graph, solution), [1, EMBEDDING_DIMENSION]);
  return graph.encodeModel('encoder');
}
