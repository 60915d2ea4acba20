/**
 * One behavior of an interface. `run` uses no Jest API, so that it also runs inside Chromium, and Jest compares
 * its result with `expected`.
 */
export interface ContractCase<Subject> {
  name: string;
  run(subject: Subject): unknown;
  expected: unknown;
}

/** Runs every case of `contract` on a new subject. */
export function describeContract<Subject>(
  title: string,
  contract: ContractCase<Subject>[],
  createSubject: () => Subject | Promise<Subject>,
): void {
  describe(title, () => {
    it.each(contract.map((testCase) => [testCase.name, testCase] as const))(
      '%s',
      async (_name, { run, expected }) => {
        expect(await run(await createSubject())).toEqual(expected);
      },
    );
  });
}

/** Returns the `code` of the error that `action` throws, or "no error". */
export async function getErrorCode(action: () => unknown): Promise<unknown> {
  try {
    await action();
    return 'no error';
  } catch (error) {
    return (error as { code?: unknown }).code;
  }
}
