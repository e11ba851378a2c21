import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { StackHeader } from "@/components/ui/Header";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Screen, ScreenScrollView } from "@/components/ui/Screen";
import type { Hue } from "@/constants/colors";
import { SPACE } from "@/constants/layout";
import { type MessageKey, translate } from "@/i18n/translate";

export interface Statement {
  icon: IconName;
  hue: Hue;
  titleKey: MessageKey;
  textKey: MessageKey;
}

interface StatementScreenProps {
  title: string;
  statements: Statement[];
}

/** A page of titled paragraphs, such as the disclaimer. */
export function StatementScreen({ title, statements }: StatementScreenProps): ReactNode {
  return (
    <Screen>
      <StackHeader title={title} />
      <ScreenScrollView>
        {statements.map(({ icon, hue, titleKey, textKey }) => (
          <Card key={titleKey} style={styles.card}>
            <View style={styles.heading}>
              <IconTile hue={hue} icon={icon} size={32} />
              <AppText role="heading" style={styles.title} variant="bodyStrong">
                {translate(titleKey)}
              </AppText>
            </View>
            <AppText tone="secondaryText">{translate(textKey)}</AppText>
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  heading: { alignItems: "center", flexDirection: "row", gap: SPACE.md },
  title: { flex: 1 },
});
