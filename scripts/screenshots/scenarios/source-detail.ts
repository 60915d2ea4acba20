import type { Scenario } from '../scenario';

export const SOURCE_DETAIL_SCENARIOS: Scenario[] = [];
