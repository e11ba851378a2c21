import type { ReactNode } from "react";
import { BreathingCircle } from "@/components/breathe/BreathingCircle";
import { CircleStage } from "@/components/breathe/CircleStage";
import { Icon, type IconName } from "@/components/ui/Icon";
import { ON_HUE } from "@/constants/colors";

const ICON_SIZE_RATIO = 0.28;

/** The still circle before and after a session. It gives way to the text on a small screen. */
export function RestingCircle({ icon }: { icon: IconName }): ReactNode {
  return (
    <CircleStage
      maxSize={300}
      renderCircle={(size) => (
        <BreathingCircle size={size}>
          <Icon color={ON_HUE} name={icon} size={Math.round(size * ICON_SIZE_RATIO)} />
        </BreathingCircle>
      )}
    />
  );
}
