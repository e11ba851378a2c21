import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { type ReactNode, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { JournalCard } from "@/components/journal/JournalCard";
import { CONTENT_COLUMN, SPACE } from "@/constants/layout";
import type { JournalEntry, JournalResults } from "@/hooks/useJournalEntries";
import { useScrollReset } from "@/hooks/useScrollReset";

interface JournalListProps extends JournalResults {
  onEndReached: () => void;
}

/** Lets the last card scroll clear of the floating New note button, at any font scale. */
const FLOATING_BUTTON_CLEARANCE = 80;

export function JournalList({ entries, searchText, onEndReached }: JournalListProps): ReactNode {
  const listRef = useRef<FlashListRef<JournalEntry>>(null);
  useScrollToTop(listRef);

  // A new search and a newly written note both show from the top.
  useScrollReset(listRef, `${entries[0]?.key} ${searchText}`);

  return (
    <FlashList
      contentContainerStyle={styles.content}
      data={entries}
      keyboardShouldPersistTaps="handled"
      keyExtractor={(entry) => entry.key}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      onScrollBeginDrag={Keyboard.dismiss}
      ref={listRef}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <JournalCard entry={item} searchText={searchText} />
        </View>
      )}
      testID="journal-list"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  item: { ...CONTENT_COLUMN, paddingBottom: SPACE.md },
});
