import { registerRootComponent } from "expo";
import { createElement, type ReactNode } from "react";
import { AppRoot } from "@/components/root/AppRoot";
import { openExpoSqlDriver } from "@/database/sqlite/expoSqlDriver";
import { createAppServices } from "@/recording/appServices";
import { createDeviceServices } from "@/services/device/createDeviceServices";

// Android can destroy and remount the UI during a flight, so the recorder is created outside it.
const services = createAppServices(createDeviceServices(), openExpoSqlDriver);

function PhoneApp(): ReactNode {
  return createElement(AppRoot, { services });
}

registerRootComponent(PhoneApp);
