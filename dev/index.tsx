import "./shell.css";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { AppRoot } from "@/components/root/AppRoot";
import { createDevControls } from "@/dev/panel/controls";
import { DevPanel } from "@/dev/panel/DevPanel";
import { openFaultySqlDriver } from "@/dev/standIns/faultySqlDriver";
import { standInServices } from "@/dev/standIns/standInServices";
import { startPlayer } from "@/dev/standIns/trackPlayer";
import { createAppServices } from "@/recording/appServices";

const services = createAppServices(standInServices, openFaultySqlDriver);
const controls = createDevControls(services);
window.devControls = controls;
startPlayer();

function DevApp(): ReactNode {
  return (
    <>
      <AppRoot services={services} />
      <DevPanel controls={controls} />
    </>
  );
}

registerRootComponent(DevApp);
