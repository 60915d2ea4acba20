import BookCopy from 'lucide-react-native/icons/book-copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';

export function VerifyExplanation(): ReactElement {
  return (
    <>
      <SectionHeader title="What you will see" />
      <RowGroup>
        <Row
          leading={<IconTile icon={ShieldCheck} />}
          title="Whether it is intact"
          subtitle="Any change after signing makes it invalid."
        />
        <Row
          leading={<IconTile icon={KeyRound} />}
          title="Who signed it"
          subtitle="The key’s fingerprint, and whether that key is one of yours."
        />
        <Row
          leading={<IconTile icon={BookCopy} />}
          title="What it holds"
          subtitle="Its version, changelog and sources."
        />
      </RowGroup>
    </>
  );
}
