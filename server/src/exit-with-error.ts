/** Ends a process that could not start, with the reason and no stack trace. */
export function exitWithError(error: Error): never {
  // A failed connection to a host with several addresses is an AggregateError without a message of its own.
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error.cause ?? error];
  for (const cause of causes) console.error(String(cause));
  process.exit(1);
}
