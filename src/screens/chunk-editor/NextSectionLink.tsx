import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import type { SectionChunks } from '../../use-cases/chunk-edits/get-section-chunks';
import { openSection } from './open-section';

export function NextSectionLink({
  section: { nextSection },
}: {
  section: SectionChunks;
}): ReactElement | null {
  if (!nextSection) return null;
  return (
    <>
      <SectionHeader title="Up next" />
      <RowGroup>
        <Row
          title={nextSection.heading}
          variant="material"
          hasChevron
          onPress={() => openSection(nextSection)}
        />
      </RowGroup>
    </>
  );
}
