import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { RowGroup } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";

interface SettingsGroupProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function SettingsGroup({ title, footnote, children }: SettingsGroupProps): ReactNode {
  return (
    <Section title={title} titleVariant="label">
      <RowGroup>{children}</RowGroup>
      {footnote ? (
        <AppText tone="secondaryText" variant="caption">
          {footnote}
        </AppText>
      ) : null}
    </Section>
  );
}
