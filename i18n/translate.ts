import { I18n } from "i18n-js";
import { catalog } from "@/i18n/catalog";

/** A string, or plural forms selected by the `count` value. */
type Message = string | { one: string; other: string };

type MessagePath<Section> = {
  [Key in keyof Section & string]: Section[Key] extends Message
    ? Key
    : `${Key}.${MessagePath<Section[Key]>}`;
}[keyof Section & string];

export type MessageKey = MessagePath<typeof catalog>;

const PLACEHOLDER_PATTERN = /%\{(\w+)\}/g;

const i18n = new I18n({ en: catalog }, { locale: "en" });

// The default substitutes one placeholder at a time, and so expands "%{name}" in a user's label.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(PLACEHOLDER_PATTERN, (_placeholder, name: string) => String(values[name]));

export function translate(key: MessageKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
