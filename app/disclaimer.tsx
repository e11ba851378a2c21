import type { ReactNode } from "react";
import { StatementScreen } from "@/components/more/StatementScreen";
import { DISCLAIMER_STATEMENTS } from "@/components/more/statements";
import { translate } from "@/i18n/translate";

export default function DisclaimerRoute(): ReactNode {
  return (
    <StatementScreen
      statements={DISCLAIMER_STATEMENTS}
      title={translate("more.disclaimer.title")}
    />
  );
}
