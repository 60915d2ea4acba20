import licences from '../../../assets/licences.json';
import { dependencies } from '../../../package.json';

it('lists the word vectors and every runtime dependency', () => {
  expect(licences.map(({ name }) => name)).toEqual(['GloVe word vectors', ...Object.keys(dependencies)]);
});
