import { FUZZ_TARGETS, runCases, type FuzzReport } from './run-cases';

describe.each(Object.keys(FUZZ_TARGETS))('200 mutations of the %s target', (targetName) => {
  let report: FuzzReport;

  beforeAll(async () => {
    report = await runCases(targetName, { firstSeed: 1, caseCount: 200 });
  });

  it('throw no untyped error', () => {
    expect(report.failures).toEqual([]);
  });

  it('include inputs that pass every check', () => {
    expect(report.outcomeCounts.accepted).toBeGreaterThan(0);
  });
});
