/** A query and the start of its embedding, which every runtime must reproduce within `tolerance`. */
export const EMBEDDING_TEST_VECTOR = {
  queryText: 'How do bees make honey?',
  leadingValues: [-0.0452, -0.01655, -0.04472, -0.05531, -0.00342, 0.00731, -0.04593, -0.02763],
  tolerance: 1e-4,
};
