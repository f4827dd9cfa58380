import { View } from "react-native";
import Group from "../components/common/Group";
import SectionLabel from "../components/common/SectionLabel";
import Screen from "../components/screen/Screen";
import ScreenScrollView from "../components/screen/ScreenScrollView";
import InfoRow from "../components/settings/InfoRow";
import { PRIVACY_SECTIONS } from "../presentation/privacyPolicy";

export default function PrivacyScreen() {
  return (
    <Screen title="Privacy policy">
      <ScreenScrollView>
        {PRIVACY_SECTIONS.map(({ title, rows }) => (
          <View key={title}>
            <SectionLabel title={title} />
            <Group>
              {rows.map((row) => (
                <InfoRow key={row.title} {...row} />
              ))}
            </Group>
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
