import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { SPACE } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The action that leads out of the state. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        {illustration}
      </View>
      <AppText isCentered role="heading" variant="heading">
        {title}
      </AppText>
      <AppText isCentered style={styles.message} tone="secondaryText" variant="small">
        {message}
      </AppText>
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}

export function LoadingState(): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={translate("common.loading")} color={palette.secondaryText} />
    </View>
  );
}

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  message?: string;
}

export function ErrorState({
  onRetry,
  title = translate("common.loadFailed.title"),
  message = translate("common.loadFailed.message"),
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      illustration={<IconTile hue="slate" icon="refresh" size={64} />}
      message={message}
      title={title}
    >
      <Button label={translate("common.retry")} onPress={() => onRetry()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    flexGrow: 1,
    gap: SPACE.sm,
    justifyContent: "center",
    padding: SPACE.xl,
  },
  illustration: { marginBottom: SPACE.sm },
  message: { maxWidth: 320 },
  action: { gap: SPACE.sm, marginTop: SPACE.md, minWidth: 200 },
});
