import { skipToken, useQuery } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { Cover } from '../../ui/Cover';
import { useAppContext } from './AppContextProvider';

interface SourceCoverProps {
  source: { title: string; sha256: string; coverPath: string | null };
  width: number;
}

export const SourceCover = memo(function SourceCover({
  source: { title, sha256, coverPath },
  width,
}: SourceCoverProps): ReactElement {
  const { fileStore } = useAppContext();
  const { data: imageUri } = useQuery({
    queryKey: ['cover', coverPath],
    queryFn: coverPath === null ? skipToken : () => fileStore.getImageUri(coverPath),
    // A cover file never changes, so mutations need not invalidate its URI.
    staleTime: 'static',
  });
  return <Cover title={title} hash={sha256} imageUri={imageUri} width={width} />;
});
