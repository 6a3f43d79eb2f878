/** A reason not to start that the operator can fix. Its message is safe to print. */
export class StartupError extends Error {}
