import type { GraphBuilder } from './graph-builder';
import { addInt8Lookup, addScaledSum } from './graph-math';
import { STOP_LISTS } from './stop-lists';
import { DEFAULT_TERM_WEIGHT, type TermEntry } from './term-table';

// English wins ties and starts with this many matches, so one word such as "gut" selects no other language.
const ENGLISH_MATCH_BONUS = 1;
// Not 0, because a short query may be attributed to the wrong language.
const STOP_TERM_WEIGHT = 0.25;
// The opening of a text names its topic. The first term gains this fraction, which decays over later terms.
const LEAD_BOOST = 0.5;
const LEAD_DECAY_TERM_COUNT = 40;

/** Returns STOP_TERM_WEIGHT for the stop terms of the language with the most matches, and otherwise 1. */
function addStopWeights(graph: GraphBuilder, table: readonly TermEntry[], termRows: string): string {
  const flagRows = table.map(({ term }) => STOP_LISTS.map((stopList) => Number(stopList.has(term))));
  const flags = addInt8Lookup(graph, [...flagRows, STOP_LISTS.map(() => 0)], termRows);
  const matchCounts = graph.addNode('ReduceSum', [flags, graph.addInt64s(0)], { keepdims: 0 });
  const bonuses = graph.addFloats(STOP_LISTS.map((_, index) => (index === 0 ? ENGLISH_MATCH_BONUS : 0)));
  const scores = graph.addNode('Add', [matchCounts, bonuses]);
  const language = graph.addNode('ArgMax', [scores], { keepdims: 0 });
  const isStopTerm = graph.addNode('Gather', [flags, language], { axis: 1 });
  return addScaledSum(graph, graph.addScalar(1), graph.addScalar(STOP_TERM_WEIGHT - 1), isStopTerm);
}

/** Returns `1 + LEAD_BOOST * exp(-index / LEAD_DECAY_TERM_COUNT)` for each term. */
function addPositionWeights(graph: GraphBuilder, termCounts: string): string {
  const ones = graph.addNode('Sign', [termCounts]);
  const indexes = graph.addNode('CumSum', [ones, graph.addInt64s(0)], { exclusive: 1 });
  const decay = graph.addNode('Exp', [
    graph.addNode('Div', [indexes, graph.addScalar(-LEAD_DECAY_TERM_COUNT)]),
  ]);
  return addScaledSum(graph, ones, graph.addScalar(LEAD_BOOST), decay);
}

/** Returns the weight of each term in the text, as a [1, terms] matrix. Row `table.length` is the unknown term. */
export function addTermWeights(
  graph: GraphBuilder,
  table: readonly TermEntry[],
  termRows: string,
  termCounts: string,
  countExponent: string,
): string {
  const tableWeights = graph.addFloats([...table.map(({ weight }) => weight), DEFAULT_TERM_WEIGHT]);
  const factors = [
    graph.addNode('Gather', [tableWeights, termRows]),
    graph.addNode('Pow', [termCounts, countExponent]),
    addStopWeights(graph, table, termRows),
    addPositionWeights(graph, termCounts),
  ];
  const weights = factors.reduce((product, factor) => graph.addNode('Mul', [product, factor]));
  return graph.addNode('Reshape', [weights, graph.addInt64s(1, -1)]);
}
