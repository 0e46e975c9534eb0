import { StyleSheet, View } from "react-native";
import { useSession } from "@features/auth/hooks/useSession";
import Avatar from "@shared/components/Avatar";
import { commonStyles } from "@shared/theme/commonStyles";
import Typography from "@shared/theme/Typography";

export default function AccountSummary() {
  const user = useSession((state) => state.user);

  return (
    <View style={[commonStyles.row, styles.account]}>
      <Avatar name={user.displayName} variant="account" />
      <View style={commonStyles.fill}>
        <Typography variant="section">{user.displayName}</Typography>
        <Typography variant="caption" color="muted">
          {user.email}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  account: { gap: 12 },
});
