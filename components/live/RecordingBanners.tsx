import type { ComponentProps, ReactNode } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { Banner } from "@/components/ui/Banner";
import { IconButton } from "@/components/ui/IconButton";
import type { RecordingStore } from "@/hooks/useLiveRecordingStore";
import { useOpenSettings } from "@/hooks/useOpenSettings";
import { translate } from "@/i18n/translate";
import { type BannerName, listBannerNames } from "@/recording/bannerNames";

interface BannerStyle extends Pick<ComponentProps<typeof Banner>, "icon" | "tone"> {
  hasSettingsButton?: boolean;
}

const BANNER_STYLES: Record<BannerName, BannerStyle> = {
  writeFailure: { icon: "save", tone: "caution" },
  foregroundOnly: { icon: "phone-portrait", tone: "caution", hasSettingsButton: true },
  notificationBlocked: { icon: "notifications-off", tone: "accent", hasSettingsButton: true },
  landed: { icon: "flag", tone: "success" },
  searching: { tone: "accent" },
  weak: { tone: "caution" },
  lost: { tone: "caution" },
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
      icon={BANNER_STYLES[name].icon}
      key={name}
      message={translate(`live.banners.${name}.message`)}
      title={translate(`live.banners.${name}.title`)}
      tone={BANNER_STYLES[name].tone}
      trailing={BANNER_STYLES[name].hasSettingsButton ? settingsButton : null}
    />
  ));
}
