import { openSettings } from "expo-linking";
import { View } from "react-native";
import { useSyncSettings } from "../../hooks/settings/useSyncSettings";
import { formatCount } from "../../presentation/formatCount";
import { describeSyncStatus } from "../../presentation/syncText";
import { useDateFormat, useNow } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import Group from "../common/Group";
import SectionLabel from "../common/SectionLabel";
import ToggleRow from "../common/ToggleRow";
import Banner from "../feedback/Banner";
import { createStyles } from "./SettingsSection.styles";

const OFF_STATUS = { text: "Off · only on this phone" };

function getNotice({ status, serviceName, connectAccount }) {
  const retryAction = { label: "Try again", onPress: status.requestSync };
  // Google's sign-in opens in the app, whereas iCloud's is in the system settings.
  const signInAction =
    serviceName === "iCloud"
      ? { label: "Open settings", onPress: openSettings }
      : { label: "Sign in", onPress: connectAccount };
  const noticeByProblem = {
    signedOut: {
      message: `Sign in to ${serviceName} to sync. Your notes are safe on this phone.`,
      action: signInAction,
    },
    full: {
      message: `Free some space in ${serviceName} to sync. Your notes are safe on this phone.`,
      action: retryAction,
    },
    failed: {
      message:
        "Check that this phone has some free storage. Your notes are safe.",
      action: retryAction,
    },
  };
  if (status.problem in noticeByProblem) return noticeByProblem[status.problem];
  if (status.skippedCount === 0) return null;
  return {
    tone: "neutral",
    icon: "info",
    message: `${formatCount(status.skippedCount, "file")} in ${serviceName} couldn’t be read and stayed untouched. Updating Lowtide may help.`,
  };
}

export default function SyncSettings() {
  const styles = useStyles(createStyles);
  const sync = useSyncSettings();
  const { serviceName, isEnabled, status } = sync;
  const context = { serviceName, now: useNow(), dateFormat: useDateFormat() };
  const isActive = isEnabled && Boolean(status);
  const { text, color } = isActive
    ? describeSyncStatus(status, context)
    : OFF_STATUS;
  const notice = isActive && getNotice(sync);

  return (
    <View>
      <SectionLabel title="Sync" />
      <Group>
        <ToggleRow
          icon="cloud"
          title={`Sync with ${serviceName}`}
          subtitle={isEnabled && !status ? " " : text}
          subtitleColor={color}
          isOn={isEnabled}
          onChange={sync.setEnabled}
        />
      </Group>
      {notice && <Banner icon="cloud-off" style={styles.banner} {...notice} />}
    </View>
  );
}
