import { clsx, type ClassValue } from "clsx";
import { twMerge } from "tailwind-merge";

/** Where two Tailwind classes conflict, the later one wins. */
export function mergeClasses(...values: ClassValue[]): string {
  return twMerge(clsx(values));
}
