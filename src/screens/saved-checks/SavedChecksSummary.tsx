import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { getErrorMessage } from '../../domain/errors/error-messages';
import { getLeadingExcerpt } from '../../domain/search/snippet';
import { RowGroup } from '../../ui/Card';
import { formatNumber } from '../../ui/format';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { isDropped, type CheckResult } from '../../use-cases/saved-checks/run-saved-checks';
import { formatPassCount } from './format-pass-count';
import { useCheckResults } from './use-check-results';

const MAX_NAMED_CHECK_COUNT = 2;
const MAX_QUOTED_LENGTH = 40;

interface Summary extends Pick<ComponentProps<typeof IconTile>, 'icon' | 'tone'> {
  title: string;
  subtitle: string;
}

function quoteQuery({ check }: CheckResult): string {
  return `“${getLeadingExcerpt(check.query, MAX_QUOTED_LENGTH)}”`;
}

function summarizeResults(results: readonly CheckResult[]): Summary {
  const title = formatPassCount(results);
  const droppedResults = results.filter(isDropped);
  if (droppedResults.length === 0) {
    return { title, subtitle: 'Each finds its passage in the top 10', icon: ListChecks, tone: 'accent' };
  }
  const queries = droppedResults.slice(0, MAX_NAMED_CHECK_COUNT).map(quoteQuery).join(', ');
  const otherCount = droppedResults.length - MAX_NAMED_CHECK_COUNT;
  const subtitle = `Dropped: ${queries}${otherCount > 0 ? ` and ${formatNumber(otherCount)} more` : ''}`;
  return { title, subtitle, icon: TriangleAlert, tone: 'warning' };
}

function summarizeFailure(error: Error): Summary {
  return {
    title: 'Saved checks could not run',
    subtitle: getErrorMessage(error),
    icon: CircleAlert,
    tone: 'neutral',
  };
}

/** Runs the corpus's saved checks and links to them. Renders nothing for a corpus without checks. */
export function SavedChecksSummary({
  corpusId,
  style,
}: {
  corpusId: string;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { data: results = [], error } = useCheckResults(corpusId);
  if (!error && results.length === 0) return null;
  const { title, subtitle, icon, tone } = error ? summarizeFailure(error) : summarizeResults(results);
  return (
    <RowGroup style={style}>
      <Row
        variant="strong"
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={icon} tone={tone} size={36} />}
        hasChevron
        onPress={() => router.navigate(`/corpus/${corpusId}/checks`)}
      />
    </RowGroup>
  );
}
