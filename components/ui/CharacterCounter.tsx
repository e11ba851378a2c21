import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { translate } from "@/i18n/translate";

interface CharacterCounterProps {
  length: number;
  maxLength: number;
}

/** The counter appears once the text has reached this share of `maxLength`. */
const THRESHOLD_RATIO = 0.8;

export function CharacterCounter({ length, maxLength }: CharacterCounterProps): ReactNode {
  if (length < maxLength * THRESHOLD_RATIO) {
    return null;
  }
  return (
    <AppText
      style={{ textAlign: "right" }}
      tone={length < maxLength ? "secondaryText" : "caution"}
      variant="label"
    >
      {translate("common.characterCount", { length, maxLength })}
    </AppText>
  );
}
