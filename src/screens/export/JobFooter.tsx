import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

interface JobFooterProps {
  label: string;
  fraction: number;
  onCancel: () => void;
}

/** Replaces a screen's main button while its job runs. */
export function JobFooter({ label, fraction, onCancel }: JobFooterProps): ReactElement {
  return (
    <>
      <View style={styles.labels}>
        <Text aria-live="polite" preset="secondary" isStrong style={styles.label}>
          {label}
        </Text>
        <Text preset="secondary" isTabular color="textSecondary">
          {`${Math.floor(fraction * 100)}%`}
        </Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
      <Button label="Cancel" variant="muted" onPress={onCancel} style={styles.cancel} />
    </>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
  cancel: { marginTop: SPACING.sm },
});
