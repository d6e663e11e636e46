/** The HTTP client for marketplace pages. */
export type MarketplaceFetch = (url: string, init: RequestInit) => Promise<Response>;
