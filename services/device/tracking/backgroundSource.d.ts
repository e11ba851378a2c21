import type { BackgroundSource } from "@/services/device/tracking/locationSource";

/** Metro resolves this module to the `.android.ts` or `.ios.ts` file of the same name. */
export declare const backgroundSource: BackgroundSource;
