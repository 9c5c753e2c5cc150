import * as fc from "fast-check";

import { parseGuardMessage } from "@/lib/guardMessages";
import { MAX_REPORTED_URL_LENGTH } from "@/lib/guardProtocol";

const url = "https://example.com/";

test.each([
  { type: "ready", url, documentId: "a1" },
  { type: "blocked", url, isVeiled: true },
  { type: "interaction" },
  { type: "suspended" },
])("accepts a $type message", (message) => {
  expect(parseGuardMessage(JSON.stringify(message))).toEqual(message);
});

test.each([
  "",
  "{",
  "null",
  "[]",
  `{"type":"extend"}`,
  `{"type":"ready","url":"${url}"}`,
  `{"type":"ready","url":"${url}","documentId":"${"a".repeat(65)}"}`,
  `{"type":"blocked","url":1,"isVeiled":true}`,
  `{"type":"blocked","url":"${url}","isVeiled":"true"}`,
])("rejects %s", (data) => {
  expect(parseGuardMessage(data)).toBeUndefined();
});

test("drops unknown fields", () => {
  expect(parseGuardMessage(`{"type":"suspended","isPro":true}`)).toEqual({ type: "suspended" });
});

test("accepts the longest reported URL, even if every character needs escaping", () => {
  const message = {
    type: "ready",
    url: url.padEnd(MAX_REPORTED_URL_LENGTH, "\\"),
    documentId: "a",
  };
  expect(parseGuardMessage(JSON.stringify(message))).toEqual(message);
});

test("rejects an oversized message without parsing it", () => {
  const parseSpy = jest.spyOn(JSON, "parse");
  const message = parseGuardMessage(`{"type":"suspended"}`.padEnd(1_000_000));
  const parseCount = parseSpy.mock.calls.length;
  parseSpy.mockRestore();
  expect({ message, parseCount }).toEqual({ message: undefined, parseCount: 0 });
});

test("rejects arbitrary text and JSON without throwing", () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json()), (data) => parseGuardMessage(data) === undefined),
  );
});
