import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { DeleteFlightDialog } from "@/components/history/DeleteFlightDialog";
import { EmptyHistory } from "@/components/history/EmptyHistory";
import { FlightRow } from "@/components/history/FlightRow";
import { YearHeader } from "@/components/history/YearHeader";
import { ScreenScrollView } from "@/components/ui/Screen";
import { ErrorState, LoadingState } from "@/components/ui/StateViews";
import { CONTENT_COLUMN, SPACE } from "@/constants/layout";
import { useFlightHistory } from "@/hooks/useFlightHistory";
import type { FlightReference } from "@/types/flight";
import type { HistoryItem } from "@/utils/historyItems";

export function HistoryList(): ReactNode {
  const { items, hasError, loadNextPage, reload } = useFlightHistory();
  const [flightToDelete, setFlightToDelete] = useState<FlightReference | null>(null);
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  useScrollToTop(listRef);

  const errorState = hasError ? <ErrorState onRetry={reload} /> : null;
  const closeDialog = (): void => setFlightToDelete(null);

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    return (
      <View style={styles.item}>
        {item.kind === "year" ? (
          <YearHeader totals={item.totals} />
        ) : (
          <FlightRow flight={item.flight} onDeleteRequest={setFlightToDelete} />
        )}
      </View>
    );
  }

  return (
    <>
      {items && items.length > 0 ? (
        <FlashList
          data={items}
          getItemType={(item) => item.kind}
          keyExtractor={(item) => item.key}
          ListFooterComponent={errorState}
          // By default a new flight would be inserted above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={loadNextPage}
          onEndReachedThreshold={1}
          ref={listRef}
          renderItem={renderItem}
        />
      ) : (
        <ScreenScrollView>
          {errorState ?? (items ? <EmptyHistory /> : <LoadingState />)}
        </ScreenScrollView>
      )}
      <DeleteFlightDialog flight={flightToDelete} onCancel={closeDialog} onDeleted={closeDialog} />
    </>
  );
}

const styles = StyleSheet.create({ item: { ...CONTENT_COLUMN, paddingBottom: SPACE.md } });
