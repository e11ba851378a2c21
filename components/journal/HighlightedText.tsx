import type { ComponentProps, ReactNode } from "react";
import { Text } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { createStyleHook } from "@/hooks/usePalette";
import { splitAtMatches } from "@/journal/searchMatches";
import { isRightToLeft } from "@/journal/textDirection";

interface HighlightedTextProps extends Omit<ComponentProps<typeof AppText>, "children"> {
  text: string;
  searchText: string;
}

/** Shows a user's text in its own writing direction, with each match of `searchText` marked. */
export function HighlightedText({
  text,
  searchText,
  style,
  ...textProps
}: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return (
    <AppText {...textProps} style={[style, isRightToLeft(text) && styles.rightToLeft]}>
      {splitAtMatches(text, searchText).map((segment) =>
        segment.isMatch ? (
          <Text key={segment.start} style={styles.match} testID="search-match">
            {segment.text}
          </Text>
        ) : (
          segment.text
        )
      )}
    </AppText>
  );
}

const useStyles = createStyleHook((palette) => ({
  rightToLeft: { textAlign: "right", writingDirection: "rtl" },
  // A change of font weight would break the joining of Arabic letters around the match.
  match: { backgroundColor: palette.searchMatch, color: palette.text },
}));
