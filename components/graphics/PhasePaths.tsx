import type { ReactNode } from "react";
import { Path, type PathProps } from "react-native-svg";
import type { LinePaths } from "@/graphics/phaseRuns";
import { usePalette } from "@/hooks/usePalette";
import type { Phase } from "@/types/flight";
import type { PhasePath } from "@/types/graphics";

interface PhaseStrokesProps extends PathProps {
  paths: readonly PhasePath[];
  colors: Record<Phase, string>;
}

export function PhaseStrokes({ paths, colors, ...pathProps }: PhaseStrokesProps): ReactNode {
  return paths.map(({ phase, path }) => (
    <Path
      d={path}
      fill="none"
      key={phase}
      stroke={colors[phase]}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...pathProps}
    />
  ));
}

/** A line in phase colors that is dashed wherever nothing was measured. */
export function PhaseLine({ paths, width }: { paths: LinePaths; width: number }): ReactNode {
  const { phases } = usePalette();
  return (
    <>
      {paths.gapPath ? (
        <Path
          d={paths.gapPath}
          fill="none"
          stroke={phases.unknown}
          strokeDasharray={[3, 4]}
          strokeWidth={1.5}
        />
      ) : null}
      <PhaseStrokes colors={phases} paths={paths.measuredPaths} strokeWidth={width} />
    </>
  );
}
