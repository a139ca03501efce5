/** A command refused its input. `message` is shown to the walker, so it is in their words. */
export class CommandError extends Error {}
