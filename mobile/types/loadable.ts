/** What a data hook returns. `data` is undefined while loading; `error` may accompany stored data. */
export interface Loadable<Data> {
  data: Data | undefined;
  error?: Error | null;
}
