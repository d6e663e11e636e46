/** Cloud Functions by their deployed name. */
export type FunctionGroup = Record<string, (...parameters: never[]) => unknown>;
