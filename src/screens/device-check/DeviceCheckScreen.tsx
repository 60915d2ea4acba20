import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { formatCount } from '../../ui/format';
import { Hero } from '../../ui/Hero';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import {
  DEVICE_CHECK_NAMES,
  runDeviceChecks,
  type DeviceCheckResult,
} from '../../use-cases/device-check/run-device-checks';
import { useCopyText } from '../shared/use-copy-text';
import { useJob } from '../shared/use-job';
import { DeviceCheckRow } from './DeviceCheckRow';
import { formatReport } from './format-results';

function Summary({ results }: { results: DeviceCheckResult[] | undefined }): ReactElement {
  if (!results) {
    return (
      <Hero
        icon={Smartphone}
        title="Test each part"
        subtitle="Your corpora and signing key are not touched."
      />
    );
  }
  const failureCount = results.filter((result) => result.failure).length;
  if (failureCount === 0) {
    return <Hero icon={CircleCheck} title="Everything works" subtitle="This phone passed every check." />;
  }
  return (
    <Hero
      icon={CircleAlert}
      tone="danger"
      title={`${formatCount(failureCount, 'check')} failed`}
      subtitle="Restart the app and run the checks again. If one still fails, copy the results and send them to the developer."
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
      <ScrollBody>
        <Summary results={finalResults} />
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
