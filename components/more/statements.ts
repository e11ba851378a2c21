import type { Statement } from "@/components/more/StatementScreen";

export const DISCLAIMER_STATEMENTS: Statement[] = [
  {
    icon: "phone-portrait",
    hue: "blue",
    titleKey: "more.disclaimer.estimatesTitle",
    textKey: "common.disclaimer.estimates",
  },
  {
    icon: "compass",
    hue: "amber",
    titleKey: "more.disclaimer.notInstrumentsTitle",
    textKey: "common.disclaimer.notInstruments",
  },
  {
    icon: "locate",
    hue: "violet",
    titleKey: "more.disclaimer.receptionTitle",
    textKey: "common.disclaimer.reception",
  },
  {
    icon: "speedometer",
    hue: "indigo",
    titleKey: "more.disclaimer.differencesTitle",
    textKey: "more.disclaimer.differences",
  },
  {
    icon: "leaf",
    hue: "teal",
    titleKey: "more.disclaimer.breathingTitle",
    textKey: "more.disclaimer.breathing",
  },
];

export const PRIVACY_STATEMENTS: Statement[] = [
  {
    icon: "cloud-offline",
    hue: "green",
    titleKey: "more.privacy.collectionTitle",
    textKey: "more.privacy.collection",
  },
  {
    icon: "location",
    hue: "blue",
    titleKey: "more.privacy.sensorsTitle",
    textKey: "more.privacy.sensors",
  },
  {
    icon: "phone-portrait",
    hue: "indigo",
    titleKey: "more.privacy.storageTitle",
    textKey: "more.privacy.storage",
  },
  {
    icon: "share-outline",
    hue: "violet",
    titleKey: "more.privacy.sharingTitle",
    textKey: "more.privacy.sharing",
  },
  {
    icon: "trash",
    hue: "slate",
    titleKey: "more.privacy.erasingTitle",
    textKey: "more.privacy.erasing",
  },
];
