import BookCopy from 'lucide-react-native/icons/book-copy';
import Library from 'lucide-react-native/icons/library';
import PackageCheck from 'lucide-react-native/icons/package-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';

export function RestoreExplanation(): ReactElement {
  return (
    <>
      <SectionHeader title="What comes back" />
      <RowGroup>
        <Row
          leading={<IconTile icon={BookCopy} />}
          title="Your original documents"
          subtitle="Every PDF and EPUB of the corpus."
        />
        <Row
          leading={<IconTile icon={SlidersHorizontal} />}
          title="All of your work"
          subtitle="Citations, weights, boundaries, embeddings and saved checks."
        />
        <Row
          leading={<IconTile icon={PackageCheck} />}
          title="Exported versions"
          subtitle="Your next export continues their history."
        />
      </RowGroup>
      <SectionHeader title="What stays as it is" />
      <RowGroup>
        <Row
          leading={<IconTile icon={Library} tone="neutral" />}
          title="Your other corpora"
          subtitle="A restore never replaces anything on this phone."
        />
      </RowGroup>
    </>
  );
}
