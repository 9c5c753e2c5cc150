import { View } from "react-native";

import { LastSessionLine } from "@/components/home/LastSessionLine";
import { PlatformGrid } from "@/components/home/PlatformGrid";
import { TodayCard } from "@/components/home/TodayCard";
import { GroupedScreen, Header } from "@/components/layout";
import { RoutineBanner } from "@/components/routines/RoutineBanner";
import { APP_NAME } from "@/constants/app";

export function HomeScreen() {
  return (
    <GroupedScreen header={<Header title={APP_NAME} />}>
      <View testID="home" className="gap-4">
        <TodayCard />
        <LastSessionLine />
        <RoutineBanner />
        <PlatformGrid />
      </View>
    </GroupedScreen>
  );
}
