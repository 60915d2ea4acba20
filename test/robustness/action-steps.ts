import fc from 'fast-check';
import { USER_ACTIONS } from './user-actions';

/** Delays count microtasks, so that an action can start at any `await` of another, reproducibly. */
export interface ScheduledAction {
  name: string;
  choice: number;
  delay: number;
}

/** Actions that overlap, and what ends them early. */
export interface Step {
  actions: ScheduledAction[];
  interruption: { kind: 'cancel' | 'kill'; delay: number } | null;
}

// Actions take from a few microtasks to a few thousand.
const delayArbitrary = fc.oneof(fc.nat(20), fc.nat(100), fc.nat(400), fc.nat(2000));

const actionArbitrary: fc.Arbitrary<ScheduledAction> = fc.record({
  name: fc.oneof(
    ...Object.entries(USER_ACTIONS).map(([name, { weight }]) => ({ weight, arbitrary: fc.constant(name) })),
  ),
  choice: fc.nat(59),
  delay: delayArbitrary,
});

const doubleTapArbitrary = fc
  .tuple(actionArbitrary, delayArbitrary)
  .map(([action, delay]) => [0, delay].map((tapDelay) => ({ ...action, delay: tapDelay })));

const overlapArbitrary = fc
  .array(actionArbitrary, { minLength: 1, maxLength: 3 })
  .map(([first, ...others]) => [{ ...first, delay: 0 }, ...others]);

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  actions: fc.oneof({ weight: 3, arbitrary: overlapArbitrary }, { weight: 1, arbitrary: doubleTapArbitrary }),
  interruption: fc.oneof(
    { weight: 3, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.record({ kind: fc.constantFrom('cancel', 'kill'), delay: delayArbitrary }) },
  ),
});

export const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });
