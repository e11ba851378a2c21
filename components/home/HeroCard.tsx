import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { Aircraft } from "@/components/illustration/Aircraft";
import { HueCard } from "@/components/illustration/HueCard";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { HUES, type Hue, ON_HUE } from "@/constants/colors";
import { RADIUS, SPACE } from "@/constants/layout";

interface HeroCardProps {
  hue: Hue;
  title: string;
  message: string;
  /** A line above the title. */
  children?: ReactNode;
  actionIcon: IconName;
  actionLabel: string;
  onPress: () => void;
}

const ARTWORK_SIZE = 176;
const EDGE_HEIGHT = 3;

function HorizonArtwork(): ReactNode {
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg height="100%" preserveAspectRatio="xMaxYMax meet" viewBox="0 0 176 176" width="100%">
        <Circle cx={186} cy={226} fill={ON_HUE} fillOpacity={0.06} r={166} />
        <Circle cx={186} cy={226} fill={ON_HUE} fillOpacity={0.08} r={136} />
        <Path
          d="M22 176C34 124 66 72 114 52"
          fill="none"
          stroke={ON_HUE}
          strokeDasharray="0.1 9"
          strokeLinecap="round"
          strokeOpacity={0.6}
          strokeWidth={3.5}
        />
        <Aircraft headingDeg={70} size={42} x={140} y={42} />
      </Svg>
    </View>
  );
}

export function HeroCard(props: HeroCardProps): ReactNode {
  const { hue, title, message, children, actionIcon, actionLabel, onPress } = props;
  const { fill, edge } = HUES[hue];
  return (
    <HueCard hue={hue} style={styles.card}>
      <HorizonArtwork />
      <View style={styles.texts}>
        {children}
        <AppText color={ON_HUE} role="heading" variant="screenTitle">
          {title}
        </AppText>
        <AppText color={ON_HUE} maxFontSizeMultiplier={1.5} style={styles.message} variant="small">
          {message}
        </AppText>
      </View>
      <Pressable onPress={onPress} role="button" style={[styles.button, { backgroundColor: edge }]}>
        {({ pressed }) => (
          <View style={[styles.buttonFace, !pressed && styles.raised]}>
            <Icon color={fill} name={actionIcon} />
            <AppText color={fill} style={styles.buttonLabel} variant="button">
              {actionLabel}
            </AppText>
          </View>
        )}
      </Pressable>
    </HueCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.lg, minHeight: ARTWORK_SIZE, padding: SPACE.lg + SPACE.xs },
  artwork: {
    bottom: 0,
    height: ARTWORK_SIZE,
    maxWidth: ARTWORK_SIZE,
    position: "absolute",
    right: 0,
    width: "48%",
  },
  texts: { gap: SPACE.xs, paddingRight: SPACE.xxl + SPACE.md },
  message: { maxWidth: "78%" },
  button: { alignSelf: "flex-start", borderRadius: RADIUS.pill, maxWidth: "100%" },
  buttonFace: {
    alignItems: "center",
    backgroundColor: ON_HUE,
    borderRadius: RADIUS.pill,
    flexDirection: "row",
    gap: SPACE.sm,
    minHeight: 48,
    paddingHorizontal: SPACE.lg + SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  raised: { transform: [{ translateY: -EDGE_HEIGHT }] },
  buttonLabel: { flexShrink: 1 },
});
