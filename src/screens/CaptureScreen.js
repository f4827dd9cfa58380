import Composer from "../components/capture/Composer";
import RecentNotes from "../components/capture/RecentNotes";
import Screen from "../components/screen/Screen";
import ScreenScrollView from "../components/screen/ScreenScrollView";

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
