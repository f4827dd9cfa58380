import { describeFocusEnd } from "../../presentation/focusText";
import { useStyles } from "../../theme/useStyles";
import Button from "../common/Button";
import EmptyState from "../feedback/EmptyState";
import ScreenFooter from "../screen/ScreenFooter";
import ScreenScrollView from "../screen/ScreenScrollView";
import { createStyles } from "./focusStyles";

/** Shown when `session`, from `useFocusSession`, has no task. */
export default function FocusEnd({ session, onExit }) {
  const styles = useStyles(createStyles);
  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <EmptyState {...describeFocusEnd(session)} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Back to Planner" onPress={onExit} />
        {session.canContinue && (
          <Button
            label={session.isEnoughForToday ? "One more" : "Look again"}
            variant="secondary"
            onPress={session.continueSession}
          />
        )}
      </ScreenFooter>
    </>
  );
}
