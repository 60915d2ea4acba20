import path from 'node:path';

/** npm runs scripts in the repository root, and records the caller's working directory in INIT_CWD. */
export function resolveArgumentPath(argumentPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argumentPath);
}
