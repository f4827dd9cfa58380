import { toLocalInstant } from "../../domain/dates";
import { SUMMARY_TIME } from "../../domain/reminders/morningSummary";
import { useUpdateSettings } from "../../hooks/data/useUpdateSettings";
import { useExactAlarmSetting } from "../../hooks/item/useExactAlarmSetting";
import { useNotificationPermission } from "../../hooks/item/useNotificationPermission";
import { useDateFormat, useToday } from "../../stores/clockStore";
import { useSettingsStore } from "../../stores/settingsStore";
import { useStyles } from "../../theme/useStyles";
import Group from "../common/Group";
import ListRow from "../common/ListRow";
import SectionLabel from "../common/SectionLabel";
import ToggleRow from "../common/ToggleRow";
import NotificationPermissionBanner from "../item/NotificationPermissionBanner";
import { createStyles } from "./SettingsSection.styles";

export default function ReminderSettings() {
  const styles = useStyles(createStyles);
  const { timedReminders, morningSummary } = useSettingsStore();
  const updateSettings = useUpdateSettings();
  const exactAlarms = useExactAlarmSetting();
  const { permission, requestPermission } = useNotificationPermission();
  const today = useToday();
  const { formatTime } = useDateFormat();
  const needsPermission = timedReminders === "on" || morningSummary;

  async function saveSwitch(isOn, changes) {
    await updateSettings(changes);
    if (isOn) await requestPermission();
  }

  return (
    <>
      <SectionLabel title="Reminders" />
      <Group>
        <ToggleRow
          icon="bell"
          title="Always remind me"
          subtitle="For new things with a time"
          isOn={timedReminders === "on"}
          onChange={(isOn) =>
            saveSwitch(isOn, { timedReminders: isOn ? "on" : "off" })
          }
        />
        <ToggleRow
          icon="sunrise"
          title="Morning summary"
          subtitle={`What’s first, at ${formatTime(toLocalInstant(today, SUMMARY_TIME))}`}
          isOn={morningSummary}
          onChange={(isOn) => saveSwitch(isOn, { morningSummary: isOn })}
        />
        {exactAlarms.isSupported && (
          <ListRow
            title="On-time reminders"
            subtitle="Allow “Alarms & reminders”"
            icon="clock"
            onPress={exactAlarms.openSetting}
          />
        )}
      </Group>
      {needsPermission && permission !== "granted" && (
        <NotificationPermissionBanner
          permission={permission}
          onRequest={requestPermission}
          style={styles.banner}
        />
      )}
    </>
  );
}
