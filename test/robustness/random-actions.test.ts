import fc from 'fast-check';
import { stepsArbitrary } from './action-steps';
import { createStartingPoint, runSteps } from './run-steps';

// A stopped clock keeps jobs from yielding to timers, so that a seed always gives the same interleaving.
beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.now()));
afterEach(() => jest.restoreAllMocks());

it('keeps the library valid through random, overlapping and interrupted user actions', async () => {
  const startingPoint = await createStartingPoint();

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, (steps) => runSteps(startingPoint, steps)),
    { seed: 1, numRuns: 25 },
  );
});
