/** A fault that whoever runs the command can fix. It is printed without a stack. */
export class OperatorError extends Error {}
