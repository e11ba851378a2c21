import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { FlightDnaGraphic } from "@/components/graphics/FlightDnaGraphic";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { SPACE } from "@/constants/layout";
import { translate } from "@/i18n/translate";
import type { FlightDna } from "@/types/graphics";

const GRAPHIC_SIZE = 240;

export function DnaSection({ dna, onShare }: { dna: FlightDna; onShare: () => void }): ReactNode {
  return (
    <Section title={translate("detail.dna.title")}>
      <Card style={styles.card}>
        <FlightDnaGraphic dna={dna} size={GRAPHIC_SIZE} />
        <AppText isCentered tone="secondaryText" variant="caption">
          {translate("detail.dna.legend")}
        </AppText>
        <Button
          icon="share-outline"
          label={translate("detail.dna.share")}
          onPress={onShare}
          style={styles.button}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: SPACE.md, paddingHorizontal: SPACE.sm },
  button: { alignSelf: "stretch", marginHorizontal: SPACE.sm },
});
