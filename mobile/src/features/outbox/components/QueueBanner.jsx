import { useNavigation } from "@react-navigation/native";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import CloudOff from "lucide-react-native/icons/cloud-off";
import KeyRound from "lucide-react-native/icons/key-round";
import Pause from "lucide-react-native/icons/pause";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import Banner from "@shared/components/Banner";
import Delayed from "@shared/components/Delayed";
import { useNow } from "@shared/hooks/useNow";
import { useServices } from "@shared/hooks/useServices";
import { useOutboxWhileFocused } from "../hooks/useOutbox";
import { summarizeQueue } from "../utils/summarizeQueue";

// On a good link an entry is sent sooner, and the banner would only make the screen jump.
const SENDING_DELAY_MS = 1200;
const COUNTDOWN_INTERVAL_MS = 500;

function RetryBanner({ count, nextAttemptAt, ...bannerProps }) {
  const { t } = useTranslation();
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const seconds = Math.max(1, Math.ceil((nextAttemptAt - now) / 1000));
  return (
    <Banner
      icon={CloudOff}
      message={t("summary.retrying", { count, seconds })}
      {...bannerProps}
    />
  );
}

function SummaryBanner({ summary, isLinked = true, revealItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useServices();
  const {
    status,
    failedCount,
    failedItem,
    waitingCount: count,
    nextAttemptAt,
  } = summary;

  function openQueue() {
    if (failedItem && revealItem?.(failedItem)) return;
    navigation.navigate("Queue", { focusedLocalId: failedItem?.localId });
  }

  const onPress = isLinked ? openQueue : undefined;
  const waitingProps = {
    tone: "warning",
    detail: t("summary.keepOpen"),
    onPress,
  };
  const retryProps = {
    actionLabel: t("summary.retryNow"),
    onAction: outbox.retryNow,
  };

  switch (status) {
    case "session_expired":
      return (
        <Banner
          {...waitingProps}
          icon={KeyRound}
          message={t("summary.sessionExpired")}
          detail={count > 0 && t("summary.waiting", { count })}
          actionLabel={t("signIn.submit")}
          onAction={() => navigation.navigate("SignIn")}
        />
      );
    case "load_failed":
      return (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          message={t("summary.loadFailed")}
          {...retryProps}
        />
      );
    case "blocked":
      return (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          message={t("summary.blocked", { count: failedCount })}
          detail={count > 0 && t("summary.waiting", { count })}
          onPress={onPress}
          // Another ticker's items may be waiting for a retry.
          {...(nextAttemptAt !== null && retryProps)}
        />
      );
    case "offline":
      return (
        <Banner
          icon={CloudOff}
          message={t("summary.offline", { count })}
          {...waitingProps}
          {...retryProps}
        />
      );
    case "held":
      return (
        <Banner
          tone="warning"
          icon={Pause}
          message={t("summary.held", { count })}
          onPress={onPress}
        />
      );
    case "retrying":
      return (
        <RetryBanner
          count={count}
          nextAttemptAt={nextAttemptAt}
          {...waitingProps}
          {...retryProps}
        />
      );
    default:
      return (
        <Banner
          icon={ArrowUp}
          message={t("summary.sending", { count })}
          {...waitingProps}
        />
      );
  }
}

/**
 * Sums up the queue in one line, which links to the queue screen unless `isLinked` is false.
 * `revealItem(item)` may show a failed item on the current screen instead, and returns whether it did.
 */
function QueueBanner(props) {
  const summary = useOutboxWhileFocused(useShallow(summarizeQueue));
  const isSessionExpired = useOutboxWhileFocused(
    (state) => state.isSessionExpired,
  );
  const status = isSessionExpired ? "session_expired" : summary.status;
  if (status === "empty") return null;

  return (
    <Delayed delayMs={SENDING_DELAY_MS} isImmediate={status !== "sending"}>
      <SummaryBanner summary={{ ...summary, status }} {...props} />
    </Delayed>
  );
}

export default memo(QueueBanner);
