import Group from "../components/common/Group";
import ListRow from "../components/common/ListRow";
import Screen from "../components/common/Screen";
import ScreenScrollView from "../components/common/ScreenScrollView";
import SectionLabel from "../components/common/SectionLabel";
import CalendarSettings from "../components/settings/CalendarSettings";

export default function SettingsScreen({ navigation }) {
  return (
    <Screen title="Settings">
      <ScreenScrollView>
        <CalendarSettings />
        <SectionLabel title="On this phone" />
        <Group>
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
