import appConfig from "../../app.json";
import Group from "../components/common/Group";
import ListRow from "../components/common/ListRow";
import SectionLabel from "../components/common/SectionLabel";
import EmptyState from "../components/feedback/EmptyState";
import Screen from "../components/screen/Screen";
import ScreenScrollView from "../components/screen/ScreenScrollView";
import InfoRow from "../components/settings/InfoRow";

export default function AboutScreen({ navigation }) {
  return (
    <Screen title="About">
      <ScreenScrollView>
        <EmptyState
          title="Lowtide"
          message={`Version ${appConfig.expo.version}`}
        />
        <SectionLabel title="What it is" />
        <Group>
          <InfoRow
            icon="book-open"
            title="Not a medical tool"
            detail="Lowtide is a notebook and a planner. It does not diagnose, treat or manage any condition."
          />
          <InfoRow
            icon="lock"
            title="Private by design"
            detail="There is no account, no advertising and no tracking, and we collect nothing."
          />
        </Group>
        <SectionLabel title="More" />
        <Group>
          <ListRow
            icon="shield"
            title="Privacy policy"
            onPress={() => navigation.navigate("Privacy")}
          />
          <ListRow
            icon="file-text"
            title="Error log"
            onPress={() => navigation.navigate("ErrorLog")}
          />
        </Group>
      </ScreenScrollView>
    </Screen>
  );
}
