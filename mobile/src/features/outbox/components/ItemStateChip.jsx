import ArrowUp from "lucide-react-native/icons/arrow-up";
import Clock from "lucide-react-native/icons/clock";
import Pause from "lucide-react-native/icons/pause";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import Chip from "@shared/components/Chip";

const ICONS = {
  failed: TriangleAlert,
  sending: ArrowUp,
  held: Pause,
  blocked: Clock,
  queued: Clock,
};

function getStateLabel(t, { state, position }) {
  if (state !== "queued") return t(`itemState.${state}`);
  return position === 1
    ? t("queue.next")
    : t("queue.position", { count: position, ordinal: true });
}

export default function ItemStateChip({ description }) {
  const { t } = useTranslation();
  const { state, progress } = description;
  const stateLabel = getStateLabel(t, description);
  const label =
    progress === null
      ? stateLabel
      : t("queue.photoProgress", {
          stateLabel,
          percent: Math.floor(progress * 100),
        });

  return (
    <Chip
      tone={state === "failed" ? "danger" : "warning"}
      icon={ICONS[state]}
      label={label}
    />
  );
}
