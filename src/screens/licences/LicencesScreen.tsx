import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import licences from '../../../assets/licences.json';
import { Button } from '../../ui/Button';
import { GroupedItem } from '../../ui/Card';
import { Sheet } from '../../ui/overlay/Sheet';
import { SheetList } from '../../ui/overlay/SheetList';
import { Row } from '../../ui/Row';
import { List } from '../../ui/screen/List';
import { PageTitle } from '../../ui/screen/PageTitle';
import { Screen } from '../../ui/screen/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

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
          {/* iOS draws nothing for one Text that is many screens tall. */}
          <SheetList
            items={selected.paragraphs}
            getKey={(_paragraph, index) => String(index)}
            hasDividers={false}
            renderRow={(paragraph, index) => (
              <Text preset="caption" style={[styles.paragraph, index === 0 && styles.firstParagraph]}>
                {paragraph}
              </Text>
            )}
          />
          <Button label="Done" variant="muted" onPress={closeSheet} style={styles.button} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  firstParagraph: { paddingTop: SPACING.lg },
  button: { marginTop: SPACING.lg },
});
