export type ErrorParams = Record<string, string | number | string[]>;

/**
 * A refusal that the user can act on. `code` selects the text `errors.<code>` in the locale files and
 * `params` fills its placeholders; `message` is for developers.
 */
export class AppError extends Error {
  readonly code: string;
  readonly params: ErrorParams;

  constructor(code: string, message: string, params: ErrorParams = {}) {
    super(message);
    this.name = "AppError";
    this.code = code;
    this.params = params;
  }
}
