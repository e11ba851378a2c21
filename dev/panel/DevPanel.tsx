import "./panel.css";
import { type ReactNode, useState } from "react";
import { ConditionsSection } from "@/dev/panel/ConditionsSection";
import type { DevControls } from "@/dev/panel/controls";
import { GpsSection } from "@/dev/panel/GpsSection";
import { LibrarySection } from "@/dev/panel/LibrarySection";
import { SystemSection } from "@/dev/panel/SystemSection";
import { useDeviceActivity } from "@/dev/standIns/deviceStore";
import { usePlayer } from "@/dev/standIns/trackPlayer";

export function DevPanel({ controls }: { controls: DevControls }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isTracking = useDeviceActivity(({ trackingMode }) => trackingMode !== null);
  const hasTrack = usePlayer(({ trackName }) => trackName !== null);
  return (
    <aside id="dev-panel">
      <button
        aria-expanded={isExpanded}
        aria-label="Dev panel"
        className="toggle"
        onClick={() => setIsExpanded(!isExpanded)}
        type="button"
      >
        {isTracking && !hasTrack ? "Dev: choose a GPS track" : "Dev"}
      </button>
      {isExpanded ? (
        <div className="sections">
          <GpsSection controls={controls} />
          <LibrarySection controls={controls} />
          <SystemSection controls={controls} />
          <ConditionsSection controls={controls} />
        </div>
      ) : null}
    </aside>
  );
}
