import { useState, type ReactElement } from 'react';
import { DEFAULT_WEIGHT } from '../../domain/weights/weights';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { formatCount, formatWeight } from '../../ui/format';
import { Sheet, SheetBody } from '../../ui/overlay/Sheet';
import { Row } from '../../ui/Row';
import { setSectionWeights } from '../../use-cases/weights/set-section-weights';
import { useAppMutation } from '../shared/use-app-mutation';
import { WeightStepper } from './WeightStepper';

interface WeightSheetProps {
  isVisible: boolean;
  sourceId: string;
  /** Undefined for the whole source. */
  sectionIds: readonly string[] | undefined;
  onApplied: () => void;
  onClose: () => void;
}

function describeWeight(weight: number): string {
  if (weight === 0) return 'Left out of search and export';
  if (weight === DEFAULT_WEIGHT) return 'Normal importance';
  return weight < DEFAULT_WEIGHT ? 'Ranks lower in search' : 'Ranks higher in search';
}

/** Sets one weight on many sections. */
export function WeightSheet(props: WeightSheetProps): ReactElement {
  const { isVisible, sectionIds, onClose } = props;
  return (
    <Sheet
      isVisible={isVisible}
      title={`Weight for ${sectionIds ? formatCount(sectionIds.length, 'section') : 'the whole source'}`}
      subtitle="This replaces the current weights. A subsection takes the new weight from its parent, so it counts once."
      onClose={onClose}
    >
      <WeightForm {...props} />
    </Sheet>
  );
}

function WeightForm({ sourceId, sectionIds, onApplied, onClose }: WeightSheetProps): ReactElement {
  const [weight, setWeight] = useState(DEFAULT_WEIGHT);
  const saving = useAppMutation((context) => setSectionWeights(context, { sourceId, sectionIds, weight }), {
    onSuccess: () => {
      onClose();
      onApplied();
    },
  });
  return (
    <SheetBody footer={<Button label={`Set weight to ${formatWeight(weight)}`} onPress={saving.run} />}>
      <RowGroup>
        <Row
          title="Weight"
          subtitle={describeWeight(weight)}
          trailing={<WeightStepper label="weight" weight={weight} onChange={setWeight} />}
        />
      </RowGroup>
    </SheetBody>
  );
}
