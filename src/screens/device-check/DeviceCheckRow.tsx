import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppError } from '../../domain/errors/app-error';
import { getErrorMessage } from '../../domain/errors/error-messages';
import { Badge } from '../../ui/Badge';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/theme';
import { useCompactLayout } from '../../ui/use-compact-layout';
import type { DeviceCheckName, DeviceCheckResult } from '../../use-cases/device-check/run-device-checks';
import { CHECK_DESCRIPTIONS } from './check-descriptions';
import { formatDuration } from './format-results';

interface DeviceCheckRowProps {
  name: DeviceCheckName;
  result: DeviceCheckResult | undefined;
  isRunning: boolean;
}

function describeFailure(error: unknown): string {
  return error instanceof AppError ? getErrorMessage(error) : 'It did not give the expected result.';
}

function Outcome({ result }: { result: DeviceCheckResult }): ReactElement {
  return (
    <View style={styles.outcome}>
      <Badge label={result.failure ? 'Failed' : 'Passed'} tone={result.failure ? 'danger' : 'accent'} />
      <Text preset="caption" isTabular color="textSecondary">
        {formatDuration(result.durationMs)}
      </Text>
    </View>
  );
}

export function DeviceCheckRow({ name, result, isRunning }: DeviceCheckRowProps): ReactElement {
  const colors = useColors();
  const isCompact = useCompactLayout();
  const { title, summary, icon } = CHECK_DESCRIPTIONS[name];
  const resultTone = result?.failure ? 'danger' : 'accent';
  return (
    <Row
      title={title}
      subtitle={result?.failure ? describeFailure(result.failure.error) : summary}
      variant="strong"
      leading={!isCompact && <IconTile icon={icon} tone={result ? resultTone : 'neutral'} />}
      trailing={
        isRunning ? (
          <ActivityIndicator
            accessible
            role="progressbar"
            aria-label={`Checking ${title}`}
            color={colors.accent}
          />
        ) : (
          result && <Outcome result={result} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ outcome: { alignItems: 'flex-end', gap: 2 } });
