// The only place that names a colour. tailwind.config.js turns each role into classes.
const light = {
  page: "#ffffff",
  grouped: "#f3f4f6",
  card: "#ffffff",
  fill: "#f3f4f6",
  line: "#e5e7eb",
  edge: "#6b7280",
  scrim: "#00000080",
  foreground: "#111827",
  muted: "#4b5563",
  accent: "#2563eb",
  "accent-tint": "#eff6ff",
  "accent-track": "#2563eb33",
  primary: "#2563eb",
  "on-primary": "#ffffff",
  destructive: "#b91c1c",
  error: "#b91c1c",
  "error-tint": "#fef2f2",
  warning: "#b45309",
  "warning-tint": "#fffbeb",
  success: "#15803d",
  "success-tint": "#f0fdf4",
};

export type ColorRole = keyof typeof light;

const dark: Record<ColorRole, string> = {
  ...light,
  page: "#111827",
  grouped: "#111827",
  card: "#1f2937",
  fill: "#1f2937",
  line: "#374151",
  foreground: "#f9fafb",
  muted: "#9ca3af",
  accent: "#60a5fa",
  "accent-tint": "#1e3a8a33",
  "accent-track": "#60a5fa33",
  error: "#f87171",
  "error-tint": "#7f1d1d33",
  warning: "#f59e0b",
  "warning-tint": "#78350f40",
  success: "#22c55e",
  "success-tint": "#14532d59",
};

export const COLORS = { light, dark };
