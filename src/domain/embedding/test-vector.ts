/** A query and the start of its embedding, which every runtime must reproduce within `tolerance`. */
export const EMBEDDING_TEST_VECTOR = {
  queryText: 'How do bees make honey?',
  leadingValues: [-0.05108, 0.01418, -0.05592, -0.07973, 0.00384, 0.053, -0.06946, -0.00641],
  tolerance: 1e-4,
};
