import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Scissors from 'lucide-react-native/icons/scissors';
import { formatCount } from '../../ui/format';
import type { IconComponent } from '../../ui/Icon';
import type { Tone } from '../../ui/theme/colors';
import type { SourceWithCounts } from '../../use-cases/corpora/get-corpus-overview';
import type { ImportItemState } from '../../use-cases/import/import-item';
import { hasSavedExtraction } from '../../use-cases/sources/source-status';
import { describeProgress } from './import-progress-display';

interface ImportItemDisplay {
  icon: IconComponent;
  tone: Tone;
  text: string;
}

function describeImportedSource(sectionCount: number | null, source: SourceWithCounts | undefined): string {
  if (source && hasSavedExtraction(source))
    return `${formatCount(source.chunkCounts.total, 'chunk')} created`;
  if (sectionCount !== null) return `${formatCount(sectionCount, 'section')} found`;
  return source?.pageCount ? `${formatCount(source.pageCount, 'page')} read` : 'Ready to extract';
}

export function getImportItemDisplay(
  state: ImportItemState,
  source: SourceWithCounts | undefined,
): ImportItemDisplay {
  switch (state.status) {
    case 'waiting':
      return { icon: Clock, tone: 'neutral', text: 'Waiting' };
    case 'importing':
      return { icon: FileText, tone: 'accent', text: describeProgress(state.progress) };
    case 'imported':
      return { icon: Check, tone: 'accent', text: describeImportedSource(state.sectionCount, source) };
    case 'extracting':
      return { icon: Scissors, tone: 'accent', text: 'Splitting into chunks' };
    case 'duplicate':
      return {
        icon: Copy,
        tone: 'warning',
        text: `Already in this corpus as “${state.existingSource.title}”`,
      };
    case 'failed':
    case 'extraction-failed':
      return { icon: FileX, tone: 'danger', text: state.message };
    case 'cancelled':
      return { icon: Ban, tone: 'neutral', text: 'Cancelled' };
  }
}
