import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { SPACE } from "@/constants/layout";

interface SectionProps {
  title: string;
  /** "label" is the small uppercase title above settings and form controls. */
  titleVariant?: "heading" | "label";
  children: ReactNode;
}

export function Section({ title, titleVariant = "heading", children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <AppText
        role="heading"
        tone={titleVariant === "label" ? "secondaryText" : "text"}
        variant={titleVariant}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm, marginTop: SPACE.xs } });
