import { EMBEDDING_DIMENSION } from '../../src/domain/embedding/embedder';
import { DataType, GraphBuilder } from './graph-builder';

/** Returns the ONNX model of `dot_products = matrix * query`. */
export function buildScorerModel(): Uint8Array {
  const graph = new GraphBuilder();
  const matrix = graph.addInput('matrix', DataType.FLOAT, ['rows', EMBEDDING_DIMENSION]);
  const query = graph.addInput('query', DataType.FLOAT, [EMBEDDING_DIMENSION, 1]);
  graph.setFloatOutput('dot_products', graph.addNode('MatMul', [matrix, query]), ['rows', 1]);
  return graph.encodeModel('scorer');
}
