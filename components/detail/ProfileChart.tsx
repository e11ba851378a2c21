import type { ReactNode } from "react";
import Svg, { G, Line, Path, Text } from "react-native-svg";
import { MomentMarkers } from "@/components/graphics/MomentMarkers";
import { PhaseLine } from "@/components/graphics/PhasePaths";
import { FONTS } from "@/constants/typography";
import { roundTo } from "@/graphics/math";
import type { ProfilePlot } from "@/graphics/profilePlot";
import { useFormatter } from "@/hooks/useFormatter";
import { usePalette } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";
import type { Moment } from "@/types/flight";

/** Room around the plot for the markers and tick labels at its edges. */
export const PLOT_INSET = 7;
const AREA_OPACITY = 0.16;

interface ProfileChartProps {
  plot: ProfilePlot;
  axisWidth: number;
  unitFactor: number;
  moments?: readonly Moment[];
}

export function ProfileChart(props: ProfileChartProps): ReactNode {
  const { plot, axisWidth, unitFactor, moments } = props;
  const palette = usePalette();
  const { formatNumber } = useFormatter();
  const momentPoints = (moments ?? []).map(({ timeMs }) => plot.getPointAt(timeMs));

  function formatTick(siValue: number): string {
    const value = roundTo(siValue * unitFactor, 0);
    if (value < 1000) {
      return formatNumber(value);
    }
    const thousands = formatNumber(value / 1000, value % 1000 === 0 ? 0 : 1);
    return translate("detail.profile.thousands", { value: thousands });
  }

  return (
    <Svg height={plot.height + 2 * PLOT_INSET} width={axisWidth + plot.width + PLOT_INSET}>
      <G transform={`translate(${axisWidth} ${PLOT_INSET})`}>
        {plot.tickValues.map((value) => (
          <G key={value} transform={`translate(0 ${plot.getY(value)})`}>
            <Line stroke={palette.border} x2={plot.width} />
            <Text
              fill={palette.secondaryText}
              fontFamily={FONTS.regular}
              fontSize={11}
              x={-axisWidth}
              y={4}
            >
              {formatTick(value)}
            </Text>
          </G>
        ))}
        {plot.areaPaths.map(({ phase, path }) => (
          <Path d={path} fill={palette.phases[phase]} fillOpacity={AREA_OPACITY} key={phase} />
        ))}
        <PhaseLine paths={plot} width={2.25} />
        <MomentMarkers points={momentPoints} />
      </G>
    </Svg>
  );
}
