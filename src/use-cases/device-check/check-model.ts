import { EMBEDDING_TEST_VECTOR } from '../../domain/embedding/test-vector';
import { tokenizeText } from '../../domain/embedding/tokenizer';
import type { AppContext } from '../app-context';
import { assertClose } from './assert-check';

export async function checkModel({ embedder, vectorScorer }: AppContext): Promise<void> {
  const { queryText, leadingValues, tolerance } = EMBEDDING_TEST_VECTOR;
  await embedder.load();
  const vector = await embedder.embedQuery(tokenizeText(queryText));
  leadingValues.forEach((expected, index) =>
    assertClose(`vector[${index}]`, vector[index], expected, tolerance),
  );
  const [squaredLength] = await vectorScorer.computeDotProducts(vector, vector);
  assertClose('The dot product of the vector with itself', squaredLength, 1, tolerance);
}
