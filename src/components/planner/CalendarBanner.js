import { useNavigation } from "@react-navigation/native";
import { countFailedRemovals } from "../../database/calendar/calendarWriteRepository";
import { EVENT, TABLE } from "../../database/events";
import { useQuery } from "../../hooks/data/useQuery";
import { useServices } from "../../hooks/useServices";
import { formatCount } from "../../presentation/formatCount";
import { useStyles } from "../../theme/useStyles";
import Banner from "../feedback/Banner";
import { createStyles } from "./PlannerRow.styles";

const TABLES = [TABLE.calendarWrites];

function describeFailures(writeCount, removalCount) {
  return writeCount > 0
    ? `${formatCount(writeCount, "event is", "events are")} safe here, but couldn’t be written to your calendar.`
    : `${formatCount(removalCount, "deleted event is", "deleted events are")} still in your calendar, which couldn’t be changed.`;
}

/** Explains missing calendar events, or events that could not be written or removed. */
export default function CalendarBanner({
  status,
  failedWriteCount = 0,
  onReload,
}) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { database } = useServices();
  const { data: failedRemovalCount = 0 } = useQuery(
    countFailedRemovals,
    TABLES,
  );
  const fixAction = {
    label: "Fix",
    onPress: () => navigation.navigate("Settings"),
  };

  const noticeByStatus = {
    revoked: {
      message: "Calendar access is off, so only your own items are shown.",
      action: fixAction,
    },
    missing: {
      message: "Your calendar wasn’t found, so only your own items are shown.",
      action: fixAction,
    },
    failed: {
      message: "Couldn’t read your calendar, so only your own items are shown.",
      action: { label: "Try again", onPress: onReload },
    },
    ready: failedWriteCount + failedRemovalCount > 0 && {
      message: describeFailures(failedWriteCount, failedRemovalCount),
      action: {
        label: "Try again",
        onPress: () => database.emit(EVENT.calendarRequests),
      },
    },
  };
  const notice = noticeByStatus[status];
  return notice ? (
    <Banner icon="calendar" style={styles.banner} {...notice} />
  ) : null;
}
