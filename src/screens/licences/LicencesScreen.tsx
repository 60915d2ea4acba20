import { useState, type ReactElement } from 'react';
import licences from '../../../assets/licences.json';
import { Button } from '../../ui/Button';
import { GroupedItem } from '../../ui/Card';
import { Sheet, SheetBody } from '../../ui/overlay/Sheet';
import { Row } from '../../ui/Row';
import { List } from '../../ui/screen/List';
import { PageTitle } from '../../ui/screen/PageTitle';
import { Screen } from '../../ui/screen/Screen';
import { Text } from '../../ui/Text';

export function LicencesScreen(): ReactElement {
  const [selected, setSelected] = useState<(typeof licences)[number]>();
  const closeSheet = (): void => setSelected(undefined);
  return (
    <Screen title="Licences" hasLargeTitle>
      <List
        data={licences}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={
          <PageTitle title="Licences" subtitle="The open work that this app is built on." />
        }
        renderItem={({ item, index }) => (
          <GroupedItem isFirst={index === 0} isLast={index === licences.length - 1}>
            <Row
              title={item.name}
              subtitle={item.licence}
              variant="strong"
              hasChevron
              onPress={() => setSelected(item)}
            />
          </GroupedItem>
        )}
      />
      {selected && (
        <Sheet isVisible title={selected.name} subtitle={selected.licence} onClose={closeSheet}>
          <SheetBody footer={<Button label="Done" variant="muted" onPress={closeSheet} />}>
            <Text preset="caption" selectable>
              {selected.paragraphs.join('\n\n')}
            </Text>
          </SheetBody>
        </Sheet>
      )}
    </Screen>
  );
}
