import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef } from "react";

/** Jumps to the top of the list whenever `contentKey` changes. */
export function useScrollReset<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  contentKey: string
): void {
  const shownKey = useRef(contentKey);
  useEffect(() => {
    if (contentKey !== shownKey.current) {
      shownKey.current = contentKey;
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [contentKey, listRef]);
}
