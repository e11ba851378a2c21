import type { ReactNode } from "react";
import { TextEntrySheet } from "@/components/ui/TextEntrySheet";
import { showToast } from "@/components/ui/toast";
import { MAX_MOMENT_LABEL_LENGTH } from "@/constants/limits";
import { useFormatter } from "@/hooks/useFormatter";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";
import type { Moment } from "@/types/flight";
import { normalizeLabel } from "@/utils/flightTitle";

interface MomentSheetProps {
  /** The moment captured at the tap. Null closes the sheet. */
  moment: Moment | null;
  utcOffsetMin: number;
  onClose: () => void;
}

export function MomentSheet({ moment, utcOffsetMin, onClose }: MomentSheetProps): ReactNode {
  const { recorder } = useServices();
  const { formatTime } = useFormatter();

  async function saveMoment({ label }: { label: string }): Promise<void> {
    if (moment) {
      await recorder.saveMoment({ ...moment, label: normalizeLabel(label) });
      showToast("success", translate("live.moment.saved"));
    }
  }

  const messageKey = moment?.position ? "withPosition" : "withoutPosition";
  return (
    <TextEntrySheet
      fields={[
        {
          name: "label",
          label: translate("live.moment.label"),
          placeholder: translate("live.moment.placeholder"),
          maxLength: MAX_MOMENT_LABEL_LENGTH,
        },
      ]}
      hue="amber"
      initialValues={{ label: "" }}
      isOpen={moment !== null}
      message={
        moment
          ? translate(`live.moment.${messageKey}`, {
              time: formatTime(moment.timeMs, utcOffsetMin),
            })
          : undefined
      }
      onClose={onClose}
      onSave={saveMoment}
      title={translate("live.actions.markMoment")}
    />
  );
}
