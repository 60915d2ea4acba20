import type { Scenario } from '../scenario';

export const EXTRACTION_SCENARIOS: Scenario[] = [];
