import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { useIsTyping } from "../../hooks/capture/useIsTyping";
import { useImminentAgendaEntry } from "../../hooks/planner/useImminentAgendaEntry";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import {
  describeCountdown,
  getAgendaEntryTitle,
} from "../../presentation/agendaText";
import { useNow } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import { createStyles } from "./NextItemLine.styles";

/** The item that starts soon. While the user types, its height is neither added nor removed. */
export default function NextItemLine() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { openItem } = useRecordNavigation();
  const now = useNow();
  const agendaEntry = useImminentAgendaEntry();
  const isTyping = useIsTyping();
  const hasAgendaEntry = agendaEntry !== null;
  const [hasHeight, setHasHeight] = useState(false);
  if (!isTyping && hasHeight !== hasAgendaEntry) setHasHeight(hasAgendaEntry);

  if (!hasHeight) return null;
  if (!hasAgendaEntry)
    return <View testID="next-item-spacer" style={styles.line} />;

  const { item } = agendaEntry;
  const title = getAgendaEntryTitle(agendaEntry);
  const countdown = describeCountdown(agendaEntry, true, now);
  return (
    <Touchable
      aria-label={`Next: ${title}, ${countdown}`}
      onPress={() =>
        item.isFromCalendar ? navigation.navigate("Planner") : openItem(item.id)
      }
      style={styles.line}
    >
      <Icon name="clock" size={16} color="textSubtle" />
      <AppText variant="captionStrong" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="accent">
        {countdown}
      </AppText>
      <Icon
        name="chevron-right"
        size={16}
        color="textSubtle"
        style={styles.chevron}
      />
    </Touchable>
  );
}
