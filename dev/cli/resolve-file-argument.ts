import path from 'node:path';

/** npm runs a script in the project root, and sets INIT_CWD to the directory in which the command was typed. */
export function resolveFileArgument(fileArgument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', fileArgument);
}
