import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ElapsedStatus, type LiveSource } from "@/components/live/ElapsedStatus";
import { Chip } from "@/components/ui/Chip";
import { StackHeader } from "@/components/ui/Header";
import type { IconName } from "@/components/ui/Icon";
import { SPACE } from "@/constants/layout";
import { useLiveSnapshot } from "@/hooks/useLiveSnapshot";
import { usePalette } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";
import type { GpsQuality } from "@/types/telemetry";

/** No GPS state is red: weak reception is normal in a cabin, and some users fear flying. */
const BADGES = {
  searching: { icon: "locate", tone: "secondaryText" },
  good: { icon: "cellular", tone: "success" },
  fair: { icon: "cellular", tone: "accent" },
  poor: { icon: "cellular-outline", tone: "caution" },
  lost: { icon: "cellular-outline", tone: "caution" },
} as const satisfies Record<GpsQuality, { icon: IconName; tone: string }>;

function GpsBadge(): ReactNode {
  const palette = usePalette();
  const gpsQuality = useLiveSnapshot(({ readings }) => readings.gpsQuality);
  const { icon, tone } = BADGES[gpsQuality];
  return (
    <View style={styles.badge}>
      <Chip color={palette[tone]} icon={icon} label={translate(`live.gps.${gpsQuality}`)} />
    </View>
  );
}

function LiveElapsedStatus({ source }: { source: LiveSource }): ReactNode {
  const elapsedS = useLiveSnapshot(({ readings }) => Math.floor(readings.elapsedS));
  return <ElapsedStatus elapsedS={elapsedS} source={source} />;
}

interface LiveHeaderProps
  extends Pick<ComponentProps<typeof StackHeader>, "backIcon" | "backLabel" | "title"> {
  source: LiveSource;
}

export function LiveHeader({ source, ...headerProps }: LiveHeaderProps): ReactNode {
  return (
    <StackHeader {...headerProps} subtitle={<LiveElapsedStatus source={source} />}>
      <GpsBadge />
    </StackHeader>
  );
}

const styles = StyleSheet.create({ badge: { marginRight: SPACE.md } });
