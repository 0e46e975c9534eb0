import Archive from "lucide-react-native/icons/archive";
import Lock from "lucide-react-native/icons/lock";
import Pause from "lucide-react-native/icons/pause";
import UserX from "lucide-react-native/icons/user-x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Banner from "@shared/components/Banner";
import { sizes } from "@shared/theme/tokens.json";

const ICONS = {
  ended: Lock,
  paused: Pause,
  archived: Archive,
  forbidden: UserX,
};

export default function ClosedBanner({ reason }) {
  const { t } = useTranslation();
  const message = t(`closedReason.${reason}`);

  return (
    <View style={styles.container}>
      <Banner role="status" icon={ICONS[reason]} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: sizes.gutter, paddingBottom: 8 },
});
