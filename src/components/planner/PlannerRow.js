import { View } from "react-native";
import { describeDoneCount } from "../../presentation/agendaText";
import { openSheet } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Button from "../common/Button";
import GroupRow from "../common/GroupRow";
import SectionLabel from "../common/SectionLabel";
import Banner from "../feedback/Banner";
import EmptyState from "../feedback/EmptyState";
import ItemRow from "../item/ItemRow";
import AddTaskRow from "./AddTaskRow";
import AddTaskSheet from "./AddTaskSheet";
import CalendarBanner from "./CalendarBanner";
import EnergySlider from "./EnergySlider";
import EventRow from "./EventRow";
import FocusChip from "./FocusChip";
import { createStyles } from "./PlannerRow.styles";
import RescheduleSheet from "./RescheduleSheet";
import SectionToggle from "./SectionToggle";
import SnoozeSwipeRow from "./SnoozeSwipeRow";
import SuggestionFooter from "./SuggestionFooter";
import SuggestionRow from "./SuggestionRow";
import TimedTaskRow from "./TimedTaskRow";

/** Renders one row of `PlannerList`. `onAdded` receives the items that a row creates. */
export default function PlannerRow({
  row,
  onToggleSection,
  onReloadCalendar,
  onAdded,
}) {
  const styles = useStyles(createStyles);
  const wrapInGroup = (content) => (
    <GroupRow
      isFirst={row.isFirst}
      isLast={row.isLast}
      style={row.isFirst && styles.firstGroupRow}
    >
      {content}
    </GroupRow>
  );
  const openAddTask = () => openSheet(AddTaskSheet, { onAdded });

  switch (row.type) {
    case "header":
      return (
        <>
          <EnergySlider level={row.energyLevel} />
          <CalendarBanner
            status={row.status}
            failedWriteCount={row.failedWriteCount}
            onReload={onReloadCalendar}
          />
        </>
      );
    case "label":
      return <SectionLabel title={row.title} />;
    case "todayLabel":
      return (
        <SectionLabel title="Today">
          <FocusChip timer={row.timer} />
        </SectionLabel>
      );
    case "day":
      return (
        <AppText
          role="heading"
          variant="captionStrong"
          style={[styles.day, row.isFirst && styles.firstDay]}
        >
          {row.title}
        </AppText>
      );
    case "todayTask":
      return wrapInGroup(
        <SnoozeSwipeRow
          task={row.item}
          RowComponent={ItemRow}
          item={row.item}
          hasDayHeading
        />,
      );
    case "timedTask": {
      const rowProps = {
        agendaEntry: row.agendaEntry,
        countdown: row.countdown,
      };
      return wrapInGroup(
        row.isToday ? (
          <SnoozeSwipeRow
            task={row.agendaEntry.item}
            RowComponent={TimedTaskRow}
            {...rowProps}
          />
        ) : (
          <TimedTaskRow {...rowProps} />
        ),
      );
    }
    case "addTask":
      return wrapInGroup(<AddTaskRow onPress={openAddTask} />);
    case "suggestion":
      return wrapInGroup(
        <SuggestionRow suggestion={row.suggestion} onAdded={onAdded} />,
      );
    case "suggestionFooter":
      return (
        <SuggestionFooter
          suggestions={row.suggestions}
          remainingCount={row.remainingCount}
          onAdded={onAdded}
        />
      );
    case "item":
      return wrapInGroup(
        <ItemRow item={row.item} hasDayHeading={row.hasDayHeading} />,
      );
    case "event":
      return wrapInGroup(
        <EventRow
          agendaEntry={row.agendaEntry}
          countdown={row.countdown}
          hasFailedWrite={row.hasFailedWrite}
        />,
      );
    case "linkToggle":
      return (
        <View style={styles.groupFooter}>
          <Button
            label={row.label}
            variant="link"
            onPress={() => onToggleSection(row.section)}
          />
          {row.notice && (
            <AppText variant="caption" color="textSubtle" style={styles.notice}>
              {row.notice}
            </AppText>
          )}
        </View>
      );
    case "sectionToggle":
      return (
        <SectionToggle
          title={row.title}
          icon={row.icon}
          isExpanded={row.isExpanded}
          onPress={() => onToggleSection(row.section)}
        />
      );
    case "overdueOffer":
      return (
        <Banner
          tone="neutral"
          icon="sunrise"
          message={`${row.tasks.length} tasks are from earlier days.`}
          action={{
            label: "Start fresh",
            onPress: () => openSheet(RescheduleSheet, { tasks: row.tasks }),
          }}
          style={styles.banner}
        />
      );
    case "enough":
      return (
        <Banner
          tone="success"
          icon="sunset"
          message={
            <AppText color="success">
              <AppText variant="bodyStrong" color="success">
                {describeDoneCount(row.doneTodayCount)}
              </AppText>{" "}
              That’s enough for today.
            </AppText>
          }
          style={styles.message}
        />
      );
    case "allHidden":
      return (
        <Banner
          tone="neutral"
          icon="moon"
          style={styles.message}
          message="Every task takes more energy than you have right now. It’s fine to rest."
        />
      );
    case "noTasks":
      return (
        <Banner
          tone="neutral"
          icon="coffee"
          style={styles.message}
          message={
            row.hasCompletedToday
              ? "Today’s tasks are done."
              : "No tasks for today."
          }
        />
      );
    case "allDone":
      return (
        <EmptyState
          title="That’s all for today."
          message="Nothing else is waiting for you."
        >
          <Button
            label="Add a task"
            icon="plus"
            variant="link"
            onPress={openAddTask}
          />
        </EmptyState>
      );
    case "empty":
      return (
        <EmptyState
          drawing="planner"
          title="Nothing planned."
          message="Add a task here, or just write it in Capture."
        >
          <Button label="Add a task" icon="plus" onPress={openAddTask} />
          <AppText variant="caption" color="textSubtle" style={styles.caption}>
            Lower your energy, and Today shows fewer tasks.
          </AppText>
        </EmptyState>
      );
  }
}
