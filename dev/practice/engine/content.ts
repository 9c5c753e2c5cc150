import { createHash } from "node:crypto";

import type { Post, RequestContext } from "./types";

export const OUTSIDE_URL = "https://example.com/guide";
export const YOUTUBE_VIDEO_URL = "https://m.youtube.com/watch?v=pv000000000";
export const INSTAGRAM_POST_URL = "https://www.instagram.com/p/Cp000000000/";

export const TOPICS = ["sourdough", "hiking", "watercolour", "houseplants", "cycling", "pottery"];

const TITLES = [
  "{topic}: a beginner's guide",
  "Five common mistakes with {topic}",
  "What a year of {topic} taught us",
  "{topic}, explained in ten minutes",
  "A quiet weekend of {topic}",
  "{topic} on a small budget",
  "Your questions about {topic}, answered",
  "The only {topic} checklist you need",
  "{topic}: before and after",
  "A short history of {topic}",
  "Three ways to get better at {topic}",
  "{topic}, step by step",
];

const BODIES = [
  "Everything we wish we had known about {topic} on day one, in the order you will need it.",
  "Most trouble with {topic} comes from rushing. Here is what to check first.",
  "We kept notes on {topic} every week. The small habits mattered most.",
  "No jargon and nothing to buy: just the main ideas behind {topic}.",
  "Two slow days, one notebook and plenty of {topic}. Would do it again.",
  "You need far less than you think to get started with {topic}.",
];

const AUTHOR_SUFFIXES = ["daily", "club", "notes", "lab", "guide", "studio", "weekly"];
const AGES = [
  "12 min",
  "1 h",
  "3 h",
  "5 h",
  "9 h",
  "1 d",
  "2 d",
  "3 d",
  "4 d",
  "5 d",
  "6 d",
  "1 w",
];

/** Coprime with the scene and hue counts, so that adjacent posts get different pictures. */
const SEED_STRIDE = 257;

/** Real ID formats are too short to hold a query, so an ID holds a key into this map. */
const topicsByKey = new Map<string, string>();

export function hashText(text: string): number {
  return createHash("sha256").update(text).digest().readUInt32BE();
}

/** Returns `values[index]`, wrapping `index` around the length. */
export function pickValue<Value>(values: readonly Value[], index: number): Value {
  return values[index % values.length] as Value;
}

/** Returns an ASCII form of `topic` that is valid in an account name on every site. */
export function toSlug(topic: string): string {
  return /[a-z][a-z0-9]{2,13}/.exec(topic.toLowerCase())?.[0] ?? "sample";
}

export function createPost(topic: string, index: number): Post {
  const topicKey = String(1_000_000 + (hashText(topic) % 9_000_000));
  topicsByKey.set(topicKey, topic);
  const id = topicKey + String(index).padStart(2, "0");
  const seed = Number(topicKey) + index * SEED_STRIDE;
  const fillTemplate = (template: string) => template.replace("{topic}", () => topic);
  return {
    id,
    seed,
    topic,
    title: fillTemplate(pickValue(TITLES, index)).replace(/^[a-z]/, (letter) =>
      letter.toUpperCase(),
    ),
    body: fillTemplate(pickValue(BODIES, index)),
    author: `${toSlug(topic)}_${pickValue(AUTHOR_SUFFIXES, index)}`,
    age: pickValue(AGES, index),
    likeCount: 12 + (seed % 900),
  };
}

export function createPosts(topic: string, count = 18, firstIndex = 0): Post[] {
  return Array.from({ length: count }, (_, offset) => createPost(topic, firstIndex + offset));
}

/** Returns posts whose IDs differ from those of the search results for `topic`. */
export function createSuggestedPosts(topic: string, count = 4): Post[] {
  return createPosts(topic, count, 40);
}

export function createMixedPosts(count = 12): Post[] {
  return Array.from({ length: count }, (_, index) => createPost(pickValue(TOPICS, index), index));
}

/** Returns the post for any `id`. An ID that no page has issued gets a sample topic. */
export function findPost(id: string): Post {
  const [, topicKey = "", index = "0"] = /(\d{7})(\d{2})$/.exec(id) ?? [];
  return createPost(topicsByKey.get(topicKey) ?? pickValue(TOPICS, hashText(id)), Number(index));
}

export function findRoutePost({ params }: RequestContext): Post {
  return findPost(params.id ?? "");
}
