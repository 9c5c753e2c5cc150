import { MoonIcon, TargetIcon } from "@/components/ui/icons";

export const ROUTINE_ICONS = { focus: TargetIcon, sleep: MoonIcon };
