import { PortalProvider } from "@gorhom/portal";
import { QueryClientProvider } from "@tanstack/react-query";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { OperationDialog } from "@/components/more/OperationDialog";
import { ColorSchemeProvider } from "@/components/root/ColorSchemeProvider";
import { CrashBoundary } from "@/components/root/CrashBoundary";
import { FormatterProvider } from "@/components/root/FormatterProvider";
import { LaunchGate } from "@/components/root/LaunchGate";
import { OverlayHost } from "@/components/ui/Overlay";
import { ToastHost } from "@/components/ui/ToastHost";
import { ServicesContext } from "@/hooks/useServices";
import type { AppServices } from "@/recording/appServices";
import { queryClient } from "@/store/queryClient";

preventAutoHideAsync();

/** The root of both entry points, which differ only in `services`. */
export function AppRoot({ services }: { services: AppServices }): ReactNode {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ColorSchemeProvider>
                <CrashBoundary>
                  <FormatterProvider>
                    <ToastHost>
                      <PortalProvider shouldAddRootHost={false}>
                        <OverlayHost>
                          <LaunchGate />
                          <OperationDialog />
                        </OverlayHost>
                      </PortalProvider>
                    </ToastHost>
                  </FormatterProvider>
                </CrashBoundary>
              </ColorSchemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
