import { backup } from "@/i18n/en/backup";
import { breathe } from "@/i18n/en/breathe";
import { common } from "@/i18n/en/common";
import { detail } from "@/i18n/en/detail";
import { graphics } from "@/i18n/en/graphics";
import { history } from "@/i18n/en/history";
import { home } from "@/i18n/en/home";
import { journal } from "@/i18n/en/journal";
import { live } from "@/i18n/en/live";
import { more } from "@/i18n/en/more";
import { notification } from "@/i18n/en/notification";
import { onboarding } from "@/i18n/en/onboarding";
import { root } from "@/i18n/en/root";
import { setup } from "@/i18n/en/setup";
import { units } from "@/i18n/en/units";

export const catalog = {
  backup,
  breathe,
  common,
  detail,
  graphics,
  history,
  home,
  journal,
  live,
  more,
  notification,
  onboarding,
  root,
  setup,
  units,
};
