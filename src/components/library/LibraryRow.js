import Button from "../common/Button";
import GroupRow from "../common/GroupRow";
import SectionLabel from "../common/SectionLabel";
import ItemRow from "../item/ItemRow";
import NoteCard from "../note/NoteCard";
import CanvasMatchCard from "./CanvasMatchCard";

/** Renders one row of `buildLibraryRows`. */
export default function LibraryRow({ row }) {
  switch (row.type) {
    case "label":
      return <SectionLabel title={row.title} />;
    case "note":
      return (
        <NoteCard note={row.note} timeText={row.timeText} query={row.query} />
      );
    case "item":
      return (
        <GroupRow isFirst={row.isFirst} isLast={row.isLast}>
          <ItemRow item={row.item} query={row.query} />
        </GroupRow>
      );
    case "canvasMatch":
      return <CanvasMatchCard match={row.match} />;
    case "more":
      return <Button label={row.label} variant="link" onPress={row.onPress} />;
  }
}
