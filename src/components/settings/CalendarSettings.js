import { openSettings } from "expo-linking";
import { View } from "react-native";
import { UPCOMING_DAY_COUNT } from "../../domain/planner/agenda";
import { useUpdateSettings } from "../../hooks/data/useUpdateSettings";
import { useCalendarSettings } from "../../hooks/settings/useCalendarSettings";
import { useSettingsStore } from "../../stores/settingsStore";
import { openSheet } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import Group from "../common/Group";
import ListRow from "../common/ListRow";
import SectionLabel from "../common/SectionLabel";
import ToggleRow from "../common/ToggleRow";
import Banner from "../feedback/Banner";
import CalendarPickerSheet from "./CalendarPickerSheet";
import { createStyles } from "./SettingsSection.styles";

function describeConnection(status, calendar) {
  switch (status) {
    case "ready":
      return {
        title: calendar.title,
        subtitle: `Showing the next ${UPCOMING_DAY_COUNT} days`,
      };
    case "revoked":
      return {
        title: "Allow calendar access",
        subtitle: "Your calendar isn’t being shown",
      };
    case "missing":
      return {
        title: "Choose a calendar",
        subtitle: "The one you chose wasn’t found",
      };
    default:
      return {
        title: "Connect a calendar",
        subtitle: "See its events in Planner",
      };
  }
}

export default function CalendarSettings() {
  const styles = useStyles(createStyles);
  const {
    status,
    calendar,
    isDenied,
    requestCalendars,
    selectCalendar,
    disconnectCalendar,
  } = useCalendarSettings();
  const { calendarId, addItemsToCalendar } = useSettingsStore();
  const updateSettings = useUpdateSettings();

  async function chooseCalendar() {
    const calendars = await requestCalendars();
    if (calendars)
      openSheet(CalendarPickerSheet, { calendars, onSelect: selectCalendar });
  }

  return (
    <View>
      <SectionLabel title="Calendar" />
      <Group>
        <ListRow
          icon="calendar"
          {...describeConnection(status, calendar)}
          onPress={chooseCalendar}
        />
        {calendar?.isWritable && (
          <ToggleRow
            icon="plus-circle"
            title="Add my items"
            subtitle="New events go there too"
            isOn={addItemsToCalendar}
            onChange={(isOn) => updateSettings({ addItemsToCalendar: isOn })}
          />
        )}
        {calendarId !== null && (
          <ListRow
            icon="x-circle"
            title="Disconnect"
            subtitle="Events already added stay there"
            accessory={null}
            onPress={disconnectCalendar}
          />
        )}
      </Group>
      {isDenied && (
        <Banner
          message="Calendar access is off for Lowtide. You can allow it in your phone’s settings."
          action={{ label: "Open settings", onPress: openSettings }}
          style={styles.banner}
        />
      )}
    </View>
  );
}
