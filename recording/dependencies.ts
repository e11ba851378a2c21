import type { Database } from "@/database/database";
import type { Clock } from "@/services/clock";
import type { DeviceServices } from "@/services/deviceServices";
import type { PermissionService } from "@/services/permissions";

export interface RecorderDependencies
  extends Pick<DeviceServices, "createId" | "getLocale" | "lifecycle" | "motion" | "tracking"> {
  clock: Pick<Clock, "getNowMs" | "getUtcOffsetMin">;
  database: Pick<Database, "flights" | "recording">;
  permissions: Pick<PermissionService, "getStatus">;
}
