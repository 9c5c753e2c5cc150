// Building blocks of the schemas that validate records and messages.
import * as v from "@badrap/valita";

export function defineString(pattern: RegExp, error?: string) {
  return v.string().assert((text) => pattern.test(text), error);
}

export function defineInteger({ min, max }: { min: number; max: number }) {
  return v.number().assert((value) => Number.isInteger(value) && value >= min && value <= max);
}

export function defineEnum<const Value extends string>(values: readonly Value[]): v.Type<Value> {
  return v.union(...values.map((value) => v.literal(value)));
}

export const uuid = defineString(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i, "must be a UUID");

export const jsonText = v.string().chain((text) => {
  try {
    return v.ok<unknown>(JSON.parse(text));
  } catch {
    return v.err("must be JSON");
  }
});
