import type { Scenario } from '../scenario';

export const CHUNK_EDITOR_SCENARIOS: Scenario[] = [];
