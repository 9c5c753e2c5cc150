/** The part of an adapter that the URL policy reads. */
export interface UrlRules {
  hosts: string[];
  blockedPatterns: string[];
}
