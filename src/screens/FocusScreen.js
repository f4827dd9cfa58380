import { View } from "react-native";
import QueryErrorBanner from "../components/feedback/QueryErrorBanner";
import FocusedTask from "../components/focus/FocusedTask";
import FocusEnd from "../components/focus/FocusEnd";
import Screen from "../components/screen/Screen";
import { useFocusSession } from "../hooks/focus/useFocusSession";
import { useStyles } from "../theme/useStyles";
import { createStyles } from "./FocusScreen.styles";

/** The optional route parameter `taskId` names the task to show first. */
export default function FocusScreen({ navigation, route }) {
  const styles = useStyles(createStyles);
  const { session, queries } = useFocusSession(route.params?.taskId);
  return (
    <Screen title="Just one thing">
      <View style={styles.errorBanner}>
        <QueryErrorBanner queries={queries} />
      </View>
      {session?.task && (
        <FocusedTask
          task={session.task}
          timer={session.timer}
          onSkip={session.skipTask}
          onSnoozed={() => navigation.setParams({ taskId: undefined })}
        />
      )}
      {session && !session.task && (
        <FocusEnd
          session={session}
          onExit={() => navigation.popTo("Tabs", { screen: "Planner" })}
        />
      )}
    </Screen>
  );
}
