import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { CONTENT_COLUMN, PRESSED_OPACITY, SPACE } from "@/constants/layout";
import { createStyleHook, usePalette } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";

export const TABS = [
  { routeName: "index", labelKey: "home", icon: "home" },
  { routeName: "history", labelKey: "history", icon: "time" },
  { routeName: "journal", labelKey: "journal", icon: "book" },
  { routeName: "breathe", labelKey: "breathe", icon: "leaf" },
  { routeName: "more", labelKey: "more", icon: "ellipsis-horizontal-circle" },
] as const;

export function TabBar({ state, emitter, navigateToTab, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const activeRouteName = state.routes[state.index]?.name;

  function selectTab(routeName: string): void {
    const route = state.routes.find(({ name }) => name === routeName);
    if (route) {
      // Lists listen for this event to scroll to the top.
      emitter.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
      navigateToTab(route.key);
    }
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isActive = routeName === activeRouteName;
          const color = isActive ? palette.accent : palette.secondaryText;
          return (
            <Pressable
              aria-selected={isActive}
              key={routeName}
              onPress={() => selectTab(routeName)}
              role="tab"
              style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            >
              <Icon color={color} name={isActive ? icon : `${icon}-outline`} size={24} />
              <AppText color={color} numberOfLines={1} variant="tabLabel">
                {translate(`common.tabs.${labelKey}`)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: { backgroundColor: palette.background, borderTopColor: palette.border, borderTopWidth: 1 },
  tabs: { ...CONTENT_COLUMN, flexDirection: "row", paddingHorizontal: 0 },
  tab: { alignItems: "center", flex: 1, gap: 2, paddingVertical: SPACE.sm },
  pressed: { opacity: PRESSED_OPACITY },
}));
