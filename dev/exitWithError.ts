/** Ends a script with the message alone: a stack trace would bury the advice in it. */
export function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
