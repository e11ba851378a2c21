import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { FocusedInstruments } from "@/components/live/FocusedInstruments";
import { FullInstruments, type RouteAnnotations } from "@/components/live/FullInstruments";
import { AppText } from "@/components/ui/AppText";
import { ScreenScrollView } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SPACE } from "@/constants/layout";
import { usePhaseAnnouncement } from "@/hooks/usePhaseAnnouncement";
import { translate } from "@/i18n/translate";
import { LIVE_LAYOUTS, type LiveLayout } from "@/types/flight";

interface LiveDashboardProps extends RouteAnnotations {
  layout: LiveLayout;
  onLayoutChange: (layout: LiveLayout) => void;
  /** Banners, shown above the instruments. */
  children?: ReactNode;
}

/** The scrolling body that a recording and the sample flight share. */
export function LiveDashboard(props: LiveDashboardProps): ReactNode {
  const { layout, onLayoutChange, children, ...annotations } = props;
  usePhaseAnnouncement();
  return (
    <ScreenScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <SegmentedControl
        getValueLabel={(value) => translate(`common.layouts.${value}`)}
        label={translate("live.layout")}
        onChange={onLayoutChange}
        selectedValue={layout}
        values={LIVE_LAYOUTS}
      />
      {children}
      {layout === "focused" ? <FocusedInstruments /> : <FullInstruments {...annotations} />}
      <AppText isCentered tone="secondaryText" variant="caption">
        {translate("live.estimates")}
      </AppText>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACE.xs } });
