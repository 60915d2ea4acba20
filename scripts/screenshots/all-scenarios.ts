import type { Scenario } from './scenario';
import { BACKUP_SCENARIOS } from './scenarios/backup';
import { CHUNK_EDITOR_SCENARIOS } from './scenarios/chunk-editor';
import { CORPUS_DETAIL_SCENARIOS } from './scenarios/corpus-detail';
import { CORPUS_LIST_SCENARIOS } from './scenarios/corpus-list';
import { DEVICE_CHECK_SCENARIOS } from './scenarios/device-check';
import { EMBED_SCENARIOS } from './scenarios/embed';
import { EXPORT_SCENARIOS } from './scenarios/export';
import { EXTRACTION_SCENARIOS } from './scenarios/extraction';
import { HISTORY_SCENARIOS } from './scenarios/history';
import { IMPORT_SCENARIOS } from './scenarios/import';
import { PASSAGE_SCENARIOS } from './scenarios/passage';
import { SEARCH_SCENARIOS } from './scenarios/search';
import { SETTINGS_SCENARIOS } from './scenarios/settings';
import { SOURCE_DETAIL_SCENARIOS } from './scenarios/source-detail';
import { STARTUP_SCENARIOS } from './scenarios/startup';
import { VERIFY_SCENARIOS } from './scenarios/verify';

export const SCENARIOS: Scenario[] = [
  ...STARTUP_SCENARIOS,
  ...CORPUS_LIST_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...CORPUS_DETAIL_SCENARIOS,
  ...IMPORT_SCENARIOS,
  ...EXTRACTION_SCENARIOS,
  ...SOURCE_DETAIL_SCENARIOS,
  ...CHUNK_EDITOR_SCENARIOS,
  ...EMBED_SCENARIOS,
  ...SEARCH_SCENARIOS,
  ...PASSAGE_SCENARIOS,
  ...EXPORT_SCENARIOS,
  ...HISTORY_SCENARIOS,
  ...VERIFY_SCENARIOS,
  ...BACKUP_SCENARIOS,
  ...DEVICE_CHECK_SCENARIOS,
];
