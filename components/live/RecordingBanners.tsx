import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { Banner } from "@/components/ui/Banner";
import type { IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import type { RecordingStore } from "@/hooks/useLiveRecordingStore";
import { useOpenSettings } from "@/hooks/useOpenSettings";
import { translate } from "@/i18n/translate";
import { type BannerName, listBannerNames } from "@/recording/bannerNames";

const BANNER_ICONS: Record<BannerName, IconName> = {
  writeFailure: "save",
  foregroundOnly: "phone-portrait",
  notificationBlocked: "notifications-off",
  searching: "information-circle",
  weak: "information-circle",
  lost: "information-circle",
};

export function RecordingBanners({ store }: { store: RecordingStore }): ReactNode {
  const names = useStore(store, useShallow(listBannerNames));
  const openSettings = useOpenSettings();
  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label={translate("setup.permissions.openSettings")}
      onPress={() => openSettings("app")}
    />
  );
  return names.map((name) => (
    <Banner
      icon={BANNER_ICONS[name]}
      key={name}
      message={translate(`live.banners.${name}.message`)}
      title={translate(`live.banners.${name}.title`)}
      tone={name === "searching" || name === "notificationBlocked" ? "accent" : "caution"}
      trailing={name === "foregroundOnly" || name === "notificationBlocked" ? settingsButton : null}
    />
  ));
}
