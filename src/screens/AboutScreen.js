import { View } from "react-native";
import appConfig from "../../app.json";
import AppText from "../components/common/AppText";
import SectionLabel from "../components/common/SectionLabel";
import EmptyState from "../components/feedback/EmptyState";
import Screen from "../components/screen/Screen";
import ScreenScrollView from "../components/screen/ScreenScrollView";
import { useStyles } from "../theme/useStyles";
import { createStyles } from "./AboutScreen.styles";

const SECTIONS = [
  {
    title: "Not a medical tool",
    paragraphs: [
      "Lowtide is a notebook and a planner. It does not diagnose, treat or manage any condition.",
    ],
  },
  {
    title: "What is stored where",
    paragraphs: [
      "Everything you write is stored on this phone. There is no account, no advertising and no tracking, and we collect nothing.",
      "Your notes are included in this phone’s own backup, if you have that turned on, so they come with you to a new phone. Android backs up to 25 MB for each app.",
      "If you turn on sync, your notes, planner and canvases are also stored in a private folder of your own iCloud or Google Drive, which we never see.",
      "Dictation and AI run on this phone. Audio is never stored or sent anywhere.",
      "Deleted notes wait in Recently deleted for 30 days, and are then removed for good.",
    ],
  },
];

export default function AboutScreen() {
  const styles = useStyles(createStyles);
  return (
    <Screen title="About">
      <ScreenScrollView>
        <EmptyState
          title="Lowtide"
          message={`Version ${appConfig.expo.version}`}
        />
        {SECTIONS.map(({ title, paragraphs }) => (
          <View key={title}>
            <SectionLabel title={title} />
            <View style={styles.card}>
              {paragraphs.map((paragraph) => (
                <AppText key={paragraph}>{paragraph}</AppText>
              ))}
            </View>
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
