import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { TABS, TabBar } from "@/components/root/TabBar";

export default function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
