import {
  BellIcon,
  CircleUserRoundIcon,
  MessageCircleIcon,
  SearchIcon,
  SquarePenIcon,
  TimerIcon,
  type LucideIcon,
} from "@/components/ui/icons";
import type { RouteId } from "@/types/platform";

export const PURPOSE_ICONS: Record<RouteId, LucideIcon> = {
  search: SearchIcon,
  timed: TimerIcon,
  messages: MessageCircleIcon,
  notifications: BellIcon,
  post: SquarePenIcon,
  profile: CircleUserRoundIcon,
};
