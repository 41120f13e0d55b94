/** A missing prerequisite or a wrong setting. Its message gives the fix, and is printed without a stack trace. */
export class SetupError extends Error {}
