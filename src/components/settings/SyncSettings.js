import { openSettings } from "expo-linking";
import { View } from "react-native";
import { useCloudCopyRemoval } from "../../hooks/settings/useCloudCopyRemoval";
import { useSyncSettings } from "../../hooks/settings/useSyncSettings";
import {
  describeAccountChange,
  describeAccountMismatch,
  describeCopyRemoval,
  describeOffStatus,
  describeSignIn,
  describeSkippedFiles,
  describeSyncStatus,
} from "../../presentation/syncText";
import { useDateFormat, useNow } from "../../stores/clockStore";
import { openSheet } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import Group from "../common/Group";
import ListRow from "../common/ListRow";
import SectionLabel from "../common/SectionLabel";
import ToggleRow from "../common/ToggleRow";
import Banner from "../feedback/Banner";
import ConfirmSheet from "../sheet/ConfirmSheet";
import { createStyles } from "./SettingsSection.styles";

// Keeps the row's height while the status loads.
const LOADING_STATUS = { text: " " };

function getNotice({
  status,
  serviceName,
  connectAccount,
  acceptChangedAccount,
  syncNow,
}) {
  const retryAction = { label: "Try again", onPress: syncNow };
  // Google's sign-in opens in the app, whereas iCloud's is in the system settings.
  const signInAction =
    serviceName === "iCloud"
      ? { label: "Open settings", onPress: openSettings }
      : { label: "Sign in", onPress: connectAccount };
  const noticeByProblem = {
    signedOut: {
      message: describeSignIn(serviceName),
      action: signInAction,
    },
    accountChanged: {
      message: describeAccountMismatch(status, serviceName),
      action: {
        label: "Review",
        onPress: () =>
          openSheet(ConfirmSheet, {
            ...describeAccountChange(status, serviceName),
            onConfirm: acceptChangedAccount,
          }),
      },
    },
    full: {
      message: `Free some space in ${serviceName} to sync. Your notes are safe on this phone.`,
      action: retryAction,
    },
    forbidden: {
      message: `${serviceName} isn’t letting Lowtide in. A work or school account may not allow it, so try another. Your notes are safe on this phone.`,
      action: retryAction,
    },
    failed: {
      message:
        "Check that this phone has some free storage. Your notes are safe.",
      action: retryAction,
    },
  };
  if (status.problem in noticeByProblem) return noticeByProblem[status.problem];
  if (status.isLongSync)
    return {
      tone: "neutral",
      icon: "info",
      message:
        "This may take a while. Keep Lowtide open and use it as usual. If you leave, it carries on next time.",
    };
  if (status.skippedCount === 0) return null;
  return {
    tone: "neutral",
    icon: "info",
    message: describeSkippedFiles(status, serviceName),
  };
}

export default function SyncSettings() {
  const styles = useStyles(createStyles);
  const sync = useSyncSettings();
  const { serviceName, isEnabled, status } = sync;
  const context = { serviceName, now: useNow(), dateFormat: useDateFormat() };
  const removeCopies = useCloudCopyRemoval(status?.accountName);
  const describeStatus = isEnabled ? describeSyncStatus : describeOffStatus;
  const { text, color } = status
    ? describeStatus(status, context)
    : LOADING_STATUS;
  const notice = isEnabled && status && getNotice(sync);
  // A notice with an action replaces Sync now, and so does a long sync.
  const canSyncNow = isEnabled && !notice?.action && !status?.isLongSync;
  // Only a Google account has a name, and can be changed in the app.
  const accountName =
    status?.changedAccount?.displayName ?? status?.accountName;
  const canChangeAccount =
    isEnabled && Boolean(accountName) && status.problem !== "signedOut";
  const canRemoveCopies =
    !isEnabled && status?.hasCloudFiles && !status.isRemovingCopies;

  const confirmRemoval = () =>
    openSheet(ConfirmSheet, {
      ...describeCopyRemoval(serviceName),
      onConfirm: removeCopies,
    });

  return (
    <View>
      <SectionLabel title="Sync" />
      <Group>
        <ToggleRow
          icon="cloud"
          title={`Sync with ${serviceName}`}
          subtitle={text}
          subtitleColor={color}
          isOn={isEnabled}
          onChange={sync.setEnabled}
          disabled={status?.isRemovingCopies}
        />
        {canChangeAccount && (
          <ListRow
            title="Change account"
            subtitle={accountName}
            icon="user"
            onPress={sync.connectAccount}
          />
        )}
        {canSyncNow && (
          <ListRow
            title="Sync now"
            icon="refresh-cw"
            accessory={null}
            onPress={sync.syncNow}
          />
        )}
        {canRemoveCopies && (
          <ListRow
            title={`Remove copies from ${serviceName}`}
            icon="cloud-off"
            accessory={null}
            onPress={confirmRemoval}
          />
        )}
      </Group>
      {notice && <Banner icon="cloud-off" style={styles.banner} {...notice} />}
    </View>
  );
}
