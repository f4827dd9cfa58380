import appConfig from "../../app.json";
import Group from "../components/common/Group";
import SectionLabel from "../components/common/SectionLabel";
import EmptyState from "../components/feedback/EmptyState";
import Screen from "../components/screen/Screen";
import ScreenScrollView from "../components/screen/ScreenScrollView";
import InfoRow from "../components/settings/InfoRow";
import { RETENTION_DAYS } from "../domain/note/noteRules";

const STORAGE_ROWS = [
  {
    icon: "lock",
    title: "Your words stay on this phone",
    detail:
      "There is no account, no advertising and no tracking, and we collect nothing.",
  },
  {
    icon: "mic",
    title: "So do dictation and AI",
    detail: "Both run on this phone. Audio is never stored or sent anywhere.",
  },
  {
    icon: "cloud",
    title: "Sync uses your own cloud",
    detail:
      "If you turn it on, your notes, planner and canvases are also stored in a private folder of your iCloud or Google Drive, which we never see.",
  },
  {
    icon: "smartphone",
    title: "Phone backups include notes",
    detail:
      "If this phone’s own backup is on, your notes come with you to a new phone. Android backs up to 25 MB for each app.",
  },
  {
    icon: "trash-2",
    title: `Deleted notes wait ${RETENTION_DAYS} days`,
    detail: "They stay in Recently deleted, and are then removed for good.",
  },
];

export default function AboutScreen() {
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
        </Group>
        <SectionLabel title="What is stored where" />
        <Group>
          {STORAGE_ROWS.map((row) => (
            <InfoRow key={row.title} {...row} />
          ))}
        </Group>
      </ScreenScrollView>
    </Screen>
  );
}
