import { View } from "react-native";
import { useTaskActions } from "../../hooks/planner/useTaskActions";
import { describeTask } from "../../presentation/itemText";
import { useDateFormat, useToday } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ButtonRow from "../common/ButtonRow";
import ItemDescription from "../item/ItemDescription";
import SubtaskList from "../item/SubtaskList";
import { createStyles } from "./FocusedTask.styles";

export default function FocusedTask({ task, onSkip }) {
  const styles = useStyles(createStyles);
  const { setTaskDone, snoozeUntilTomorrow } = useTaskActions();
  const description = describeTask(task, useToday(), useDateFormat());
  return (
    <>
      <View style={styles.heading}>
        <ItemDescription item={task} description={description} />
        <AppText role="heading" variant="title">
          {task.title}
        </AppText>
      </View>
      <SubtaskList task={task} />
      <View style={styles.actions}>
        <Button
          label="Done"
          icon="check"
          onPress={() => setTaskDone(task, true)}
          style={styles.doneButton}
        />
        <ButtonRow>
          <Button label="Not this one" variant="secondary" onPress={onSkip} />
          <Button
            label="Tomorrow"
            variant="secondary"
            onPress={() => snoozeUntilTomorrow(task)}
          />
        </ButtonRow>
      </View>
    </>
  );
}
