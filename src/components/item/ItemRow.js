import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { highlightText } from "../../domain/search/highlight";
import { useTaskActions } from "../../hooks/useTaskActions";
import { useDateFormat, useToday } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import { describeEvent, describeTask } from "../../utils/itemText";
import AppText from "../common/AppText";
import Checkbox from "../common/Checkbox";
import HighlightedText from "../common/HighlightedText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import EnergyCostBadge from "./EnergyCostBadge";
import { createStyles } from "./ItemRow.styles";

/** A task with its checkbox, or an event. `query` highlights the title. */
function ItemRow({ item, query = "" }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const today = useToday();
  const dateFormat = useDateFormat();
  const { setTaskDone } = useTaskActions();
  const isTask = item.kind === "task";
  const isDone = item.status === "done";
  const description = (isTask ? describeTask : describeEvent)(
    item,
    today,
    dateFormat,
  );

  return (
    <View style={styles.row}>
      {isTask ? (
        <Checkbox
          label={item.title}
          isChecked={isDone}
          onChange={(isChecked) => setTaskDone(item, isChecked)}
        />
      ) : (
        <Icon
          name="calendar"
          size={22}
          color="textSubtle"
          style={styles.eventIcon}
        />
      )}
      <Touchable
        aria-label={`${item.title}, ${description}`}
        disabled={item.noteId === null}
        onPress={() => navigation.navigate("Note", { noteId: item.noteId })}
        style={styles.content}
      >
        <HighlightedText
          segments={highlightText(item.title, query)}
          color={isDone ? "textSubtle" : "text"}
          style={isDone && styles.doneTitle}
        />
        <View style={styles.details}>
          {isTask && <EnergyCostBadge energyCost={item.energyCost} />}
          <AppText
            variant="caption"
            color="textSubtle"
            style={styles.description}
          >
            {description}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

export default memo(ItemRow);
