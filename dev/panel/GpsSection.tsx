import { type ReactNode, useState } from "react";
import type { DevControls } from "@/dev/panel/controls";
import { useDeviceConditions } from "@/dev/standIns/deviceStore";
import { usePlayer } from "@/dev/standIns/trackPlayer";

const RATES = [0, 1, 10, 30, 120, 600];

export function GpsSection({ controls }: { controls: DevControls }): ReactNode {
  const { trackName, rate, deliveredCount, fixCount } = usePlayer();
  const hasGpsSignal = useDeviceConditions((conditions) => conditions.hasGpsSignal);
  const [errorMessage, setErrorMessage] = useState("");

  async function loadFile(file: File): Promise<void> {
    try {
      controls.loadCsvTrack(await file.text(), file.name);
      setErrorMessage("");
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <fieldset>
      <legend>GPS</legend>
      <p>
        {trackName
          ? `${trackName}: ${deliveredCount} of ${fixCount} fixes`
          : "Choose a track. It plays while a flight is recording."}
      </p>
      <button onClick={controls.loadSampleTrack} type="button">
        Replay sample flight
      </button>
      <label>
        Replay CSV
        <input
          accept=".csv"
          onChange={({ target }) => {
            const file = target.files?.[0];
            if (file) {
              loadFile(file);
              target.value = "";
            }
          }}
          type="file"
        />
      </label>
      {errorMessage ? <p role="alert">{errorMessage}</p> : null}
      <label>
        Replay speed
        <select onChange={({ target }) => controls.setRate(Number(target.value))} value={rate}>
          {RATES.map((option) => (
            <option key={option} value={option}>
              {option === 0 ? "Paused" : `×${option}`}
            </option>
          ))}
        </select>
      </label>
      <button onClick={controls.playToEnd} type="button">
        Skip to end of track
      </button>
      <button onClick={() => controls.advanceSeconds(600)} type="button">
        Skip 10 minutes
      </button>
      <button onClick={controls.injectPoorFix} type="button">
        Inject 120 m fix
      </button>
      <button onClick={() => controls.setConditions({ hasGpsSignal: !hasGpsSignal })} type="button">
        {hasGpsSignal ? "Drop GPS" : "Restore GPS"}
      </button>
    </fieldset>
  );
}
