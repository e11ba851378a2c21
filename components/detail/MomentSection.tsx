import { type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";
import { ExpandableList } from "@/components/detail/ExpandableList";
import { MomentEditor } from "@/components/detail/MomentEditor";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { RowGroup } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { SPACE } from "@/constants/layout";
import { useFormatter } from "@/hooks/useFormatter";
import { createStyleHook, usePalette } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";
import type { Flight, Moment } from "@/types/flight";
import type { FlightDna } from "@/types/graphics";

const INITIAL_ROW_COUNT = 6;

interface MomentRowProps {
  moment: Moment;
  utcOffsetMin: number;
  onJump: (timeMs: number) => void;
  onEdit: (moment: Moment) => void;
}

function MomentRow({ moment, utcOffsetMin, onJump, onEdit }: MomentRowProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { formatTime } = useFormatter();
  const label = moment.label ?? translate("detail.moments.untitled");
  const time = formatTime(moment.timeMs, utcOffsetMin);
  return (
    <View style={styles.row}>
      <Pressable
        accessibilityHint={translate("detail.jumpHint")}
        aria-label={`${label}, ${time}`}
        onPress={() => onJump(moment.timeMs)}
        role="button"
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        <IconTile hue="amber" icon="flag" />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText tone="secondaryText" variant="caption">
            {time}
          </AppText>
        </View>
      </Pressable>
      <IconButton
        color={palette.secondaryText}
        icon="ellipsis-horizontal"
        label={translate("detail.moments.edit", { label })}
        onPress={() => onEdit(moment)}
      />
    </View>
  );
}

interface MomentSectionProps {
  flight: Flight;
  moments: readonly Moment[];
  dna: FlightDna;
  onJump: (timeMs: number) => void;
}

export function MomentSection({ flight, moments, dna, onJump }: MomentSectionProps): ReactNode {
  const styles = useStyles();
  const [editedMoment, setEditedMoment] = useState<Moment | null>(null);
  return (
    <Section title={translate("detail.moments.title")}>
      <RowGroup>
        {moments.length === 0 ? (
          <AppText style={styles.empty} tone="secondaryText" variant="small">
            {translate("detail.moments.empty")}
          </AppText>
        ) : null}
        <ExpandableList
          initialCount={INITIAL_ROW_COUNT}
          items={moments}
          renderItem={(moment) => (
            <MomentRow
              key={moment.id}
              moment={moment}
              onEdit={setEditedMoment}
              onJump={onJump}
              utcOffsetMin={flight.utcOffsetMin}
            />
          )}
        />
      </RowGroup>
      <MomentEditor
        dna={dna}
        flight={flight}
        moment={editedMoment}
        moments={moments}
        onClose={() => setEditedMoment(null)}
      />
    </Section>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { alignItems: "center", flexDirection: "row", paddingRight: SPACE.xs },
  target: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: SPACE.md,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  pressed: { backgroundColor: palette.border },
  texts: { flex: 1 },
  empty: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));
