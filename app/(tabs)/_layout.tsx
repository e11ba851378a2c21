import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { RecordingBar } from "@/components/live/RecordingBar";
import { TABS, TabBar } from "@/components/root/TabBar";

function renderTabBar(props: BottomTabBarProps): ReactNode {
  // Home shows the recording in its own card.
  const isHome = props.state.routes[props.state.index]?.name === "index";
  return (
    <>
      {isHome ? null : <RecordingBar />}
      <TabBar {...props} />
    </>
  );
}

export default function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
