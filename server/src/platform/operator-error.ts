/** A failure that the operator can mend. The command line prints it without a stack trace. */
export class OperatorError extends Error {}
