import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import type { SectionChunks } from '../../use-cases/chunk-edits/get-section-chunks';
import { NextSectionLink } from './NextSectionLink';

export function EmptySection({ section }: { section: SectionChunks }): ReactElement {
  return (
    <Screen title={section.heading}>
      <ScrollBody>
        <EmptyState
          icon={FileText}
          tone="neutral"
          title={section.included ? 'No text of its own' : 'Not extracted'}
          message={
            section.included
              ? 'Nothing comes between this heading and the next one.'
              : 'This section was unchecked in Extraction. Re-extract the source to include it.'
          }
        />
        <NextSectionLink section={section} />
      </ScrollBody>
    </Screen>
  );
}
