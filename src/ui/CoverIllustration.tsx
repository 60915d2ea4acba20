import type { ReactElement } from 'react';
import { Cover } from './Cover';
import { CoverStack } from './CoverStack';

/** Three generated covers, for empty states. */
export function CoverIllustration({
  title,
  coverWidth = 92,
}: {
  title: string;
  coverWidth?: number;
}): ReactElement {
  return (
    <CoverStack coverWidth={coverWidth}>
      <Cover title={title} hash="0" width={coverWidth} />
      <Cover title="" hash="1" width={coverWidth} />
      <Cover title="" hash="3" width={coverWidth} />
    </CoverStack>
  );
}
