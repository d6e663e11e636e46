/** Ends a command-line script with the error's message and no stack trace. */
export function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
