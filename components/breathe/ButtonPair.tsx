import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { ScreenFooter } from "@/components/ui/Screen";
import { SPACE } from "@/constants/layout";

type Action = Pick<ComponentProps<typeof Button>, "icon" | "label" | "onPress">;

/** A footer with the main action and a narrower second one beside it. */
export function ButtonPair({ main, secondary }: { main: Action; secondary: Action }): ReactNode {
  return (
    <ScreenFooter>
      <View style={styles.row}>
        <Button {...main} hue="teal" style={styles.main} />
        <Button {...secondary} style={styles.secondary} variant="tonal" />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.sm },
  main: { flex: 3 },
  secondary: { flex: 2 },
});
