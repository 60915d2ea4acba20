import type { ReactElement } from 'react';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { Icon, type IconComponent } from '../Icon';
import { Row } from '../Row';
import { Sheet, SheetBody } from './Sheet';

export interface SheetAction {
  label: string;
  subtitle?: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A menu. It closes before it runs the chosen action. */
export function ActionSheet({ isVisible, title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <SheetBody footer={<Button label="Cancel" variant="muted" onPress={onClose} />}>
        <RowGroup>
          {actions.map(({ label, subtitle, icon, isDestructive, onPress }) => (
            <Row
              key={label}
              title={label}
              subtitle={subtitle}
              variant={isDestructive ? 'destructive' : 'plain'}
              leading={<Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
        </RowGroup>
      </SheetBody>
    </Sheet>
  );
}
