import { useOverdueReview } from "../../hooks/planner/useOverdueReview";
import { describeDecision } from "../../presentation/overdueReviewText";
import { closeSheet, withSheetClosed } from "../../stores/sheetStore";
import Button from "../common/Button";
import ButtonRow from "../common/ButtonRow";
import Banner from "../feedback/Banner";
import QueryErrorBanner from "../feedback/QueryErrorBanner";
import SheetContent from "../sheet/SheetContent";
import OverdueTaskCard from "./OverdueTaskCard";

/** Resolves the overdue `tasks` one at a time, or all in one undoable step. */
export default function RescheduleSheet({ tasks }) {
  const review = useOverdueReview(tasks);
  const { remainingTasks, lastEntry, decideRemainingTasks } = review;
  const isFinished = remainingTasks.length === 0;

  return (
    <SheetContent
      title="Start fresh"
      subtitle={
        isFinished
          ? "All sorted. Nothing is left from earlier days."
          : "Days get away from everyone. Take them one at a time, or all at once."
      }
    >
      <QueryErrorBanner queries={[review.query]} />
      {/* Above the card: the sheet grows upwards, so the buttons keep their position. */}
      {lastEntry && (
        <Banner
          tone="neutral"
          icon="check"
          message={describeDecision(lastEntry)}
          action={{ label: "Undo", onPress: review.undoLastDecision }}
        />
      )}
      {isFinished ? (
        <Button label="Back to Planner" onPress={closeSheet} />
      ) : (
        <>
          <OverdueTaskCard
            task={remainingTasks[0]}
            taskNumber={tasks.length - remainingTasks.length + 1}
            taskCount={tasks.length}
            onDecide={review.decideFirstTask}
          />
          <ButtonRow>
            <Button
              label="Clear all dates"
              variant="secondary"
              onPress={withSheetClosed(() =>
                decideRemainingTasks("noDate", "Dates cleared"),
              )}
            />
            <Button
              label="All to today"
              variant="secondary"
              onPress={withSheetClosed(() =>
                decideRemainingTasks("today", "Moved to today"),
              )}
            />
          </ButtonRow>
        </>
      )}
    </SheetContent>
  );
}
