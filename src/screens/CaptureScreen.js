import Composer from "../components/capture/Composer";
import RecentNotes from "../components/capture/RecentNotes";
import Screen from "../components/common/Screen";
import ScreenScrollView from "../components/common/ScreenScrollView";

export default function CaptureScreen() {
  return (
    <Screen title="Capture" isTab>
      <ScreenScrollView>
        <Composer />
        <RecentNotes />
      </ScreenScrollView>
    </Screen>
  );
}
