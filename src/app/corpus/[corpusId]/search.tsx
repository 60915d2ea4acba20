import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SearchScreen } from '../../../screens/search/SearchScreen';

export default function SearchRoute(): ReactElement {
  const { corpusId } = useLocalSearchParams<{ corpusId: string }>();
  return <SearchScreen corpusId={corpusId} />;
}
