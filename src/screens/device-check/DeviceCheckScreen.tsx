import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { formatCount } from '../../ui/format';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import {
  DEVICE_CHECK_NAMES,
  runDeviceChecks,
  type DeviceCheckResult,
} from '../../use-cases/device-check/run-device-checks';
import { useCopyText } from '../shared/use-copy-text';
import { useJob } from '../shared/use-job';
import { DeviceCheckRow } from './DeviceCheckRow';
import { formatReport } from './format-results';

function Summary({ results }: { results: DeviceCheckResult[] }): ReactElement {
  const failureCount = results.filter((result) => result.failure).length;
  if (failureCount === 0) {
    return <Notice tone="accent" title="Everything works" message="This phone passed every check." />;
  }
  return (
    <Notice
      tone="danger"
      title={`${formatCount(failureCount, 'check')} failed`}
      message="Restart the app and run the checks again. If one still fails, copy the results and send them to the developer."
    />
  );
}

export function DeviceCheckScreen(): ReactElement {
  const copyText = useCopyText();
  const job = useJob<void, DeviceCheckResult[], DeviceCheckResult[]>((context, _input, options) =>
    runDeviceChecks(context, options),
  );
  const finalResults = job.result;
  const results = finalResults ?? job.progress ?? [];
  const idleLabel = finalResults ? 'Run again' : 'Run checks';

  return (
    <Screen
      title="Check this phone"
      footer={
        <>
          {finalResults && (
            <Button
              label="Copy results"
              variant="muted"
              icon={Copy}
              onPress={() => copyText(formatReport(finalResults), 'Results copied')}
            />
          )}
          <Button
            label={job.isRunning ? 'Checking…' : idleLabel}
            isLoading={job.isRunning}
            onPress={job.run}
          />
        </>
      }
    >
      <ScrollBody gap={SPACING.lg}>
        {finalResults ? (
          <Summary results={finalResults} />
        ) : (
          <Text preset="secondary" color="textSecondary">
            Tests each part of the app on this phone with a small sample. Your corpora and your signing key
            are not touched.
          </Text>
        )}
        <RowGroup>
          {DEVICE_CHECK_NAMES.map((name, index) => (
            <DeviceCheckRow
              key={name}
              name={name}
              result={results[index]}
              isRunning={job.isRunning && index === results.length}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
