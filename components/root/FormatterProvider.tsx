import { type ReactNode, useEffect, useMemo, useState } from "react";
import { createFormatter, FormatterContext } from "@/hooks/useFormatter";
import { useServices } from "@/hooks/useServices";
import { useSettings } from "@/store/settingsStore";

export function FormatterProvider({ children }: { children: ReactNode }): ReactNode {
  const { getLocale, lifecycle } = useServices();
  const speedUnit = useSettings((settings) => settings.speedUnit);
  const altUnit = useSettings((settings) => settings.altUnit);
  const [{ languageTag, regionCode, uses24HourClock }, setLocale] = useState(getLocale);

  // Android keeps the app running while the user changes the system's formats.
  useEffect(() => lifecycle.subscribe(() => setLocale(getLocale())), [getLocale, lifecycle]);

  const formatter = useMemo(
    () => createFormatter({ speedUnit, altUnit }, { languageTag, regionCode, uses24HourClock }),
    [speedUnit, altUnit, languageTag, regionCode, uses24HourClock]
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
