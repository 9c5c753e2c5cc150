import { buildGuardScript } from "@/lib/guardScript";

const MOCK_PLATFORM = {
  hosts: ["127.0.0.1"],
  signInPatterns: ["/login"],
  followedFeedPatterns: ["/following"],
  purposePatterns: { messages: ["/inbox"], post: ["/compose"] },
  replyOriginPatterns: ["/post/*"],
  blockedPatterns: ["/feed"],
  singlePatterns: ["/reel/:id"],
  feedContainers: ["[data-feed-container]"],
};

/** The built guard with the mock site's rules. `targets` are the hide targets in force. */
export function buildMockScript({ purpose = "search", targets = [], origin = "" } = {}) {
  const permalinkRewrites = { "/feed?highlight=:id": `${origin}/post/{id}` };
  const platform = { ...MOCK_PLATFORM, permalinkRewrites };
  return buildGuardScript({ platform, purpose, hideRules: [{ targets }] });
}
