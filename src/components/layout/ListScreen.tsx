import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { StateView, type StateViewProps } from "@/components/placeholders/StateView";
import { IconButton } from "@/components/ui";
import { PlusIcon } from "@/components/ui/icons";

import { Header } from "./Header";
import { Screen } from "./Screen";

interface ListScreenProps<Item> {
  title: string;
  items: Item[];
  renderRow(item: Item): ReactNode;
  addAction: { label: string; onPress(): void };
  emptyState: StateViewProps;
  banner?: ReactNode;
  footer?: ReactElement;
}

/** A tab that lists the user's own records and adds to them. */
export function ListScreen<Item extends { id: string }>(props: ListScreenProps<Item>) {
  const { title, items, renderRow, addAction, emptyState, banner, footer } = props;
  const isEmpty = items.length === 0;
  const addButton = !isEmpty && <IconButton icon={PlusIcon} color="accent" {...addAction} />;

  return (
    <Screen header={<Header title={title} trailing={addButton} />}>
      {banner}
      {isEmpty ? (
        <StateView {...emptyState} actions={[addAction]} />
      ) : (
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          // By default the list would scroll to hide a row that was added at the top.
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => <View className="border-b border-line">{renderRow(item)}</View>}
          ListFooterComponent={footer}
        />
      )}
    </Screen>
  );
}
