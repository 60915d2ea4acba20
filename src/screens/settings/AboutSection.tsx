import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import appConfig from '../../../app.json';
import { RowGroup } from '../../ui/Card';
import { formatByteCount } from '../../ui/format';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { measureStorage } from '../../use-cases/settings/measure-storage';
import { useAsyncAppQuery } from '../shared/use-app-query';

export function AboutSection(): ReactElement {
  const { data: storedByteCount } = useAsyncAppQuery(['storage'], measureStorage);
  return (
    <>
      <SectionHeader title="About" />
      <RowGroup>
        <Row
          title="Private by design"
          subtitle="No account, no network, no data collected."
          variant="strong"
          leading={<IconTile icon={Lock} />}
        />
        <Row title="Version" trailing={appConfig.expo.version} />
        <Row
          title="Storage used"
          trailing={storedByteCount === undefined ? '' : formatByteCount(storedByteCount)}
        />
        <Row title="Check this phone" hasChevron onPress={() => router.navigate('/settings/device-check')} />
        <Row title="Licences" hasChevron onPress={() => router.navigate('/settings/licences')} />
      </RowGroup>
    </>
  );
}
