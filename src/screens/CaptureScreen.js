import { View } from "react-native";
import Composer from "../components/capture/Composer";
import NextItemLine from "../components/capture/NextItemLine";
import RecentNotes from "../components/capture/RecentNotes";
import Screen from "../components/screen/Screen";
import ScreenScrollView from "../components/screen/ScreenScrollView";
import { useVisibleHeight } from "../hooks/capture/useVisibleHeight";
import { useIsLaunchComplete } from "../hooks/startup/useIsLaunchComplete";
import { styles } from "./CaptureScreen.styles";

export default function CaptureScreen() {
  const { viewportProps, visibleHeight } = useVisibleHeight();
  const isLaunchComplete = useIsLaunchComplete();
  return (
    <Screen title="Capture" isTab>
      {isLaunchComplete && <NextItemLine />}
      <View style={styles.viewport} {...viewportProps}>
        <ScreenScrollView>
          <Composer maxHeight={visibleHeight} />
          <RecentNotes />
        </ScreenScrollView>
      </View>
    </Screen>
  );
}
