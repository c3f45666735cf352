/** An error in configuration or input. Entry points print its message without a stack trace. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
