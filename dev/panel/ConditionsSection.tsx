import type { ReactNode } from "react";
import type { DevControls } from "@/dev/panel/controls";
import { useDeviceConditions } from "@/dev/standIns/deviceStore";
import { PERMISSION_KINDS, type PermissionKind } from "@/services/permissions";

const PERMISSION_LABELS: Record<PermissionKind, string> = {
  foregroundLocation: "Location",
  backgroundLocation: "Background location",
  notifications: "Notifications",
};

const SWITCHES = [
  ["allowsPermissionRequests", "User allows permission requests"],
  ["isLocationPrecise", "Precise location"],
  ["isLocationEnabled", "Location services on"],
  ["canTrackInBackground", "Background service starts"],
  ["hasAccelerometer", "Accelerometer"],
  ["hasMailApp", "Mail app"],
  ["cancelsFilePicker", "User cancels file pickers"],
  ["failsDatabaseWrites", "Fail database writes"],
  ["failsDatabaseReads", "Fail database reads"],
  ["failsDatabaseOpen", "Fail to open the database"],
  ["failsFileWrites", "Fail file writes"],
] as const;

export function ConditionsSection({ controls }: { controls: DevControls }): ReactNode {
  const conditions = useDeviceConditions();
  return (
    <fieldset>
      <legend>Permissions and faults</legend>
      {PERMISSION_KINDS.map((kind) => (
        <label key={kind}>
          {PERMISSION_LABELS[kind]}
          <select
            onChange={({ target }) => controls.setConditions({ [kind]: target.value })}
            value={conditions[kind]}
          >
            <option value="askable">Not asked</option>
            <option value="granted">Granted</option>
            <option value="denied">Denied</option>
          </select>
        </label>
      ))}
      {SWITCHES.map(([name, label]) => (
        <label key={name}>
          {label}
          <input
            checked={conditions[name]}
            onChange={({ target }) => controls.setConditions({ [name]: target.checked })}
            type="checkbox"
          />
        </label>
      ))}
    </fieldset>
  );
}
