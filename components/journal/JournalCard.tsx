import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { HighlightedText } from "@/components/journal/HighlightedText";
import { AppText } from "@/components/ui/AppText";
import { PressableCard } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { SPACE } from "@/constants/layout";
import { useFormatter } from "@/hooks/useFormatter";
import type { JournalEntry } from "@/hooks/useJournalEntries";
import { createStyleHook, usePalette } from "@/hooks/usePalette";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";
import { getExcerpt } from "@/journal/searchMatches";
import type { Phase } from "@/types/flight";
import type { NoteTiming } from "@/types/note";
import { getWallClockYear } from "@/utils/dateFormatter";

/** Each timing takes the color of a flight phase at that point of a trip. */
const TIMING_PHASES: Record<NoteTiming, Phase> = {
  before: "taxi",
  during: "climb",
  after: "descent",
};

interface JournalCardProps {
  entry: JournalEntry;
  searchText: string;
}

export function JournalCard({ entry, searchText }: JournalCardProps): ReactNode {
  const { noteId, isDraft, content, flight, timeMs } = entry;
  const styles = useStyles();
  const palette = usePalette();
  const formatter = useFormatter();
  const title = content.title.trim();
  const excerpt = getExcerpt(content.body, searchText);
  // The extra line keeps a match in view on a narrow screen.
  const lineCount = searchText ? 3 : 2;

  return (
    <PressableCard
      onPress={() => router.navigate(`/note/${noteId}`)}
      style={[styles.card, isDraft && styles.draft]}
      testID="journal-card"
    >
      <View style={styles.titleRow}>
        <HighlightedText
          numberOfLines={lineCount}
          searchText={searchText}
          style={styles.title}
          text={title || excerpt || translate("journal.blankDraft")}
          variant={title ? "bodyStrong" : "body"}
        />
        <EntryDate timeMs={timeMs} />
      </View>
      {title && excerpt ? (
        <HighlightedText
          numberOfLines={lineCount}
          searchText={searchText}
          text={excerpt}
          tone="secondaryText"
          variant="small"
        />
      ) : null}
      <View style={styles.chips}>
        {isDraft ? (
          <Chip color={palette.accent} icon="pencil" label={translate("journal.draft")} />
        ) : null}
        <Chip
          color={palette.phases[TIMING_PHASES[content.timing]]}
          label={translate(`journal.timings.${content.timing}`)}
        />
        {flight ? (
          <Chip
            color={palette.phases.cruise}
            icon="airplane"
            label={formatter.formatFlightTitle(flight)}
          />
        ) : null}
      </View>
    </PressableCard>
  );
}

function EntryDate({ timeMs }: { timeMs: number }): ReactNode {
  const { clock } = useServices();
  const formatter = useFormatter();
  const utcOffsetMin = clock.getUtcOffsetMin(timeMs);
  const isThisYear =
    getWallClockYear(timeMs, utcOffsetMin) === getWallClockYear(clock.getNowMs(), utcOffsetMin);
  return (
    <AppText maxFontSizeMultiplier={1.3} tone="secondaryText" variant="caption">
      {formatter.formatDate(timeMs, utcOffsetMin, isThisYear ? "dayMonth" : "dayMonthYear")}
    </AppText>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { gap: SPACE.xs, paddingVertical: 14 },
  draft: { borderColor: palette.accent, borderStyle: "dashed" },
  titleRow: { alignItems: "baseline", flexDirection: "row", gap: SPACE.md },
  title: { flex: 1 },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: SPACE.xs },
}));
