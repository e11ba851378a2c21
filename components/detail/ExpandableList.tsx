import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/Button";
import { translate } from "@/i18n/translate";

const PAGE_SIZE = 50;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  initialCount: number;
  /** Must return an element with a key. */
  renderItem: (item: Item) => ReactNode;
}

/** Mounts a long list a page at a time, since a virtualized one cannot nest in a scroll view. */
export function ExpandableList<Item>({
  items,
  initialCount,
  renderItem,
}: ExpandableListProps<Item>): ReactNode {
  const [shownCount, setShownCount] = useState(initialCount);
  const nextCount = Math.min(PAGE_SIZE, items.length - shownCount);
  return (
    <>
      {items.slice(0, shownCount).map(renderItem)}
      {nextCount > 0 ? (
        <Button
          label={translate("detail.showMore", { count: nextCount })}
          onPress={() => setShownCount(shownCount + nextCount)}
          variant="plain"
        />
      ) : null}
    </>
  );
}
