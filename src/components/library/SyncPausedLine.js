import { useNavigation } from "@react-navigation/native";
import { useSyncStatusStore } from "../../stores/syncStatusStore";
import { useStyles } from "../../theme/useStyles";
import Button from "../common/Button";
import { createStyles } from "./SyncPausedLine.styles";

const LABELS = {
  signedOut: "Sync is paused: check your sign-in",
  forbidden: "Sync is paused: no access",
  accountChanged: "Sync is paused: check the account",
  full: "Sync is paused: cloud is full",
};

export default function SyncPausedLine() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const label = LABELS[useSyncStatusStore((status) => status.problem)];
  if (!label) return null;
  return (
    <Button
      label={label}
      icon="cloud-off"
      variant="subtleLink"
      onPress={() => navigation.navigate("Settings")}
      style={styles.line}
    />
  );
}
