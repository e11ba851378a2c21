import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useMemo, useRef } from "react";
import { Keyboard, Pressable } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { EmptyState } from "@/components/ui/StateViews";
import { RADIUS, SPACE } from "@/constants/layout";
import { useFlightOptionText } from "@/hooks/useFlightOptionText";
import { useFormatter } from "@/hooks/useFormatter";
import { createStyleHook, usePalette } from "@/hooks/usePalette";
import { useScrollReset } from "@/hooks/useScrollReset";
import { translate } from "@/i18n/translate";
import { createFlightSearch } from "@/journal/flightSearch";
import type { FlightReference } from "@/types/flight";

export interface FlightSelection {
  selectedId: string | null;
  onSelect: (flightId: string | null) => void;
}

interface FlightOptionListProps extends FlightSelection {
  flights: FlightReference[];
  searchText: string;
}

export function FlightOptionList({
  flights,
  searchText,
  ...selection
}: FlightOptionListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const formatter = useFormatter();
  const searchFlights = useMemo(() => createFlightSearch(flights, formatter), [flights, formatter]);
  const listRef = useRef<FlashListRef<FlightReference>>(null);
  useScrollReset(listRef, searchText);
  const hasFlights = flights.length > 0;
  const emptyKey = hasFlights ? "noResults" : "empty";

  return (
    <FlashList
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACE.lg }}
      data={searchFlights(searchText)}
      keyboardShouldPersistTaps="handled"
      keyExtractor={(flight) => flight.id}
      ListEmptyComponent={
        <EmptyState
          illustration={
            <IconTile hue="slate" icon={hasFlights ? "search" : "airplane"} size={56} />
          }
          message={translate(`journal.flightPicker.${emptyKey}.message`)}
          title={translate(`journal.flightPicker.${emptyKey}.title`)}
        />
      }
      ListHeaderComponent={
        hasFlights && searchText === "" ? <FlightOption {...selection} flight={null} /> : null
      }
      maintainVisibleContentPosition={{ disabled: true }}
      onScrollBeginDrag={Keyboard.dismiss}
      ref={listRef}
      renderItem={({ item }) => <FlightOption {...selection} flight={item} />}
    />
  );
}

function FlightOption({
  flight,
  selectedId,
  onSelect,
}: FlightSelection & { flight: FlightReference | null }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const getOptionText = useFlightOptionText();
  const flightId = flight?.id ?? null;
  const isSelected = flightId === selectedId;
  return (
    <Pressable
      aria-checked={isSelected}
      onPress={() => onSelect(flightId)}
      role="radio"
      style={({ pressed }) => [
        styles.option,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <ListRow
        {...getOptionText(flight)}
        hue={flight ? "blue" : "slate"}
        icon={flight ? "airplane" : "remove"}
        trailing={
          isSelected ? <Icon color={palette.accent} name="checkmark-circle" size={24} /> : null
        }
      />
    </Pressable>
  );
}

const useStyles = createStyleHook((palette) => ({
  option: { borderRadius: RADIUS.card, marginHorizontal: SPACE.xs },
  selected: { backgroundColor: palette.accentSurface },
  pressed: { backgroundColor: palette.border },
}));
