import { EMBEDDING_DIMENSION } from '../../src/domain/embedding/embedder';
import { HASH_BYTE_COUNT } from '../../src/domain/embedding/term-hash';
import { DataType, GraphBuilder } from './graph-builder';
import { addConjugateGradient, addRowNormalization } from './graph-math';
import { WORD_VECTOR_DIMENSION } from './spacy-vocabulary';
import type { TermEntry } from './term-table';
import { quantizeVector } from './vector-math';

const SIF_CONSTANT = 3e-4;
const LEXICAL_SHARE = 0.4;
const RIDGE = 2;
const ITERATION_COUNT = 8;

function addSemanticVectors(graph: GraphBuilder, entries: readonly TermEntry[], termRows: string): string {
  // The extra last row, for unknown terms, is zero.
  const values = new Int8Array((entries.length + 1) * EMBEDDING_DIMENSION);
  entries.forEach(({ vector }, row) => values.set(quantizeVector(vector), row * WORD_VECTOR_DIMENSION));
  const rowCount = entries.length + 1;
  const table = graph.addConstant(
    DataType.INT8,
    [rowCount, WORD_VECTOR_DIMENSION],
    values.subarray(0, rowCount * WORD_VECTOR_DIMENSION),
  );
  const rows = graph.addNode('Cast', [graph.addNode('Gather', [table, termRows])], { to: DataType.FLOAT });
  return graph.addNode('Pad', [
    graph.addNode('Mul', [addRowNormalization(graph, rows), graph.addScalar(Math.sqrt(1 - LEXICAL_SHARE))]),
    graph.addIntegers(0, 0, 0, EMBEDDING_DIMENSION - WORD_VECTOR_DIMENSION),
  ]);
}

function addLexicalVectors(graph: GraphBuilder, hashBytes: string): string {
  const magnitude = Math.sqrt(LEXICAL_SHARE / EMBEDDING_DIMENSION);
  const signs = Float32Array.from({ length: 256 * 8 }, (_, index) =>
    ((index >> 3) >> (index & 7)) & 1 ? magnitude : -magnitude,
  );
  const rows = graph.addNode('Gather', [
    graph.addConstant(DataType.FLOAT, [256, 8], signs),
    graph.addNode('Cast', [hashBytes], { to: DataType.INT32 }),
  ]);
  return graph.addNode('Reshape', [rows, graph.addIntegers(-1, EMBEDDING_DIMENSION)]);
}

export function buildEncoderModel(entries: readonly TermEntry[]): Uint8Array {
  const graph = new GraphBuilder();
  const termRows = graph.addInput('term_rows', DataType.INT32, ['terms']);
  const termCounts = graph.addInput('term_counts', DataType.FLOAT, ['terms']);
  const hashBytes = graph.addInput('hash_bytes', DataType.UINT8, ['terms', HASH_BYTE_COUNT]);

  const termMatrix = addRowNormalization(
    graph,
    graph.addNode('Add', [addSemanticVectors(graph, entries, termRows), addLexicalVectors(graph, hashBytes)]),
  );
  const weights = Float32Array.from([
    ...entries.map(({ frequency }) => SIF_CONSTANT / (SIF_CONSTANT + frequency)),
    1,
  ]);
  const targets = graph.addNode('Mul', [
    graph.addNode('Gather', [graph.addConstant(DataType.FLOAT, [weights.length], weights), termRows]),
    graph.addNode('Sqrt', [termCounts]),
  ]);
  const addProduct = (vector: string): string =>
    graph.addNode('Add', [
      graph.addNode('MatMul', [graph.addNode('Gemm', [vector, termMatrix], { transB: 1 }), termMatrix]),
      graph.addNode('Mul', [vector, graph.addScalar(RIDGE)]),
    ]);
  const weightedSum = graph.addNode('MatMul', [
    graph.addNode('Unsqueeze', [targets, graph.addIntegers(0)]),
    termMatrix,
  ]);
  const solution = addConjugateGradient(graph, addProduct, weightedSum, ITERATION_COUNT);
  graph.setFloatOutput('embedding', addRowNormalization(graph, solution), [1, EMBEDDING_DIMENSION]);
  return graph.encodeModel('encoder');
}
