export { CorpusListScreen as default } from '../screens/corpus-list/CorpusListScreen';
