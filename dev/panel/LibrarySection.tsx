import { type ReactNode, useState } from "react";
import { type DevControls, LARGE_LIBRARY, SMALL_LIBRARY } from "@/dev/panel/controls";
import { useRecorderState } from "@/store/recorderStore";

export function LibrarySection({ controls }: { controls: DevControls }): ReactNode {
  const isIdle = useRecorderState(({ status }) => status === "idle");
  const [progressRatio, setProgressRatio] = useState<number | null>(null);
  return (
    <fieldset disabled={!isIdle || progressRatio !== null}>
      <legend>Library</legend>
      {[SMALL_LIBRARY, LARGE_LIBRARY].map((size) => (
        <button
          key={size.flightCount}
          onClick={() => {
            setProgressRatio(0);
            controls
              .seedLibrary({ ...size, onProgress: setProgressRatio })
              .finally(() => setProgressRatio(null));
          }}
          type="button"
        >
          Seed {size.flightCount} flights and {size.noteCount} notes
        </button>
      ))}
      {progressRatio === null ? null : <progress aria-label="Seeding" value={progressRatio} />}
    </fieldset>
  );
}
