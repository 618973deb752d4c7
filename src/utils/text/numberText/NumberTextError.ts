/** Thrown by a stage of `parseNumber`, which catches it. `message` is shown to the user. */
export class NumberTextError extends Error {
  /** Whether further characters can make the text valid. */
  readonly isIncomplete: boolean;

  constructor(message: string, { isIncomplete = false } = {}) {
    super(message);
    this.isIncomplete = isIncomplete;
  }
}
