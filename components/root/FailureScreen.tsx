import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { Screen, ScreenScrollView } from "@/components/ui/Screen";
import { ErrorState } from "@/components/ui/StateViews";
import { translate } from "@/i18n/translate";

interface FailureScreenProps {
  title: string;
  message: string;
  error: Error;
  onRetry: () => void;
}

export function FailureScreen({ error, ...errorStateProps }: FailureScreenProps): ReactNode {
  return (
    <Screen>
      <ScreenScrollView>
        <ErrorState {...errorStateProps} />
        <AppText isCentered numberOfLines={4} selectable tone="secondaryText" variant="caption">
          {translate("root.errorDetail", { detail: error.message })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
