import { View } from "react-native";

/** Still blocks that stand in for content while it loads. */
export function Skeleton({ label, blockCount }: { label: string; blockCount: number }) {
  return (
    <View accessible role="progressbar" aria-label={label} className="gap-8 overflow-hidden p-4">
      {Array.from({ length: blockCount }, (_, index) => (
        <View key={index} className="flex-row gap-3">
          <View className="size-16 rounded bg-line" />
          <View className="flex-1 gap-2">
            <View className="h-4 rounded bg-line" />
            <View className="h-4 rounded bg-line" />
            <View className="h-4 w-3/5 rounded bg-line" />
          </View>
        </View>
      ))}
    </View>
  );
}
