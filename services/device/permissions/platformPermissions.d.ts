import type { PlatformPermissions } from "@/services/device/permissions/permissionAdapter";

/** Metro resolves this module to the `.android.ts` or `.ios.ts` file of the same name. */
export declare const platformPermissions: PlatformPermissions;
