import type { AppDriver } from '../browser/app-driver';

/** Saves the current state in light and dark. A main screen is also saved at 320 wide and on a tablet. */
export type Capture = (stateName: string, options?: { isMainScreen?: boolean }) => Promise<void>;

/** A walk through the app from empty storage. */
export interface Scenario {
  name: string;
  /** Runs before the app is opened, to install routes and init scripts. */
  prepare?(app: AppDriver): Promise<void>;
  run(app: AppDriver, capture: Capture): Promise<void>;
  /** Console errors that the scenario provokes on purpose. */
  expectedProblem?: RegExp;
}
