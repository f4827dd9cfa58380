import Group from "../components/common/Group";
import ListRow from "../components/common/ListRow";
import SectionLabel from "../components/common/SectionLabel";
import ToggleRow from "../components/common/ToggleRow";
import Screen from "../components/screen/Screen";
import ScreenScrollView from "../components/screen/ScreenScrollView";
import CalendarSettings from "../components/settings/CalendarSettings";
import ReminderSettings from "../components/settings/ReminderSettings";
import SyncSettings from "../components/settings/SyncSettings";
import { useAi } from "../hooks/ai/useAi";
import { useUpdateSettings } from "../hooks/data/useUpdateSettings";

export default function SettingsScreen({ navigation }) {
  const ai = useAi();
  const updateSettings = useUpdateSettings();
  return (
    <Screen title="Settings">
      <ScreenScrollView>
        <SyncSettings />
        <CalendarSettings />
        <ReminderSettings />
        <SectionLabel title="On this phone" />
        <Group>
          {ai.isSupported && (
            <ToggleRow
              icon="feather"
              title="AI suggestions"
              subtitle="You review everything first"
              isOn={ai.isEnabled}
              onChange={(aiEnabled) => updateSettings({ aiEnabled })}
            />
          )}
          <ListRow
            title="Export and import"
            icon="download"
            onPress={() => navigation.navigate("Backup")}
          />
          <ListRow
            title="Recently deleted"
            icon="trash-2"
            onPress={() => navigation.navigate("DeletedNotes")}
          />
          <ListRow
            title="About Lowtide"
            icon="info"
            onPress={() => navigation.navigate("About")}
          />
        </Group>
      </ScreenScrollView>
    </Screen>
  );
}
