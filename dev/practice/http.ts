export interface SiteRequest {
  url: string;
  method: string;
  /** Names are lower case. */
  headers: Record<string, string>;
  body?: string;
}

export interface SiteResponse {
  status: number;
  /** A list, because Set-Cookie can repeat. */
  headers: { name: string; value: string }[];
  body: string | Uint8Array;
}

export type RequestHandler = (request: SiteRequest) => SiteResponse | Promise<SiteResponse>;
