import Button from "../common/Button";
import EmptyState from "../common/EmptyState";
import GroupRow from "../common/GroupRow";
import SectionLabel from "../common/SectionLabel";
import ItemRow from "../item/ItemRow";

/** Renders one row of `buildPlannerRows`. */
export default function PlannerRow({ row, onToggleHidden }) {
  switch (row.type) {
    case "label":
      return <SectionLabel title={row.title} />;
    case "task":
      return (
        <GroupRow isFirst={row.isFirst} isLast={row.isLast}>
          <ItemRow item={row.item} />
        </GroupRow>
      );
    case "hiddenToggle":
      return (
        <Button
          label={row.isExpanded ? "Hide again" : `Show hidden (${row.count})`}
          variant="link"
          onPress={onToggleHidden}
        />
      );
    case "empty":
      return (
        <EmptyState
          title="Nothing planned."
          message="Turn a note into a task from its page."
        />
      );
  }
}
