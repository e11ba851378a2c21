import type { ReactNode } from "react";
import { StatementScreen } from "@/components/more/StatementScreen";
import { PRIVACY_STATEMENTS } from "@/components/more/statements";
import { translate } from "@/i18n/translate";

export default function PrivacyRoute(): ReactNode {
  return (
    <StatementScreen statements={PRIVACY_STATEMENTS} title={translate("more.privacy.title")} />
  );
}
