import { openSheet } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import Button from "../common/Button";
import GroupRow from "../common/GroupRow";
import SectionLabel from "../common/SectionLabel";
import Banner from "../feedback/Banner";
import ItemRow from "../item/ItemRow";
import NoteCard from "../note/NoteCard";
import CanvasMatchCard from "./CanvasMatchCard";
import { createStyles } from "./LibraryRow.styles";
import NoteCardMenuSheet from "./NoteCardMenuSheet";

const openNoteMenu = (card) => openSheet(NoteCardMenuSheet, { card });

/** Renders one row of `buildLibraryRows`. */
export default function LibraryRow({ row, onExpandSection }) {
  const styles = useStyles(createStyles);
  switch (row.type) {
    case "label":
      return <SectionLabel title={row.title} style={styles.label} />;
    case "note":
      return (
        <NoteCard
          note={row.note}
          timeText={row.timeText}
          isCheckable
          isLive
          onOpenMenu={openNoteMenu}
        />
      );
    case "item":
      return (
        <GroupRow
          isFirst={row.isFirst}
          isLast={row.isLast}
          style={row.isLast && styles.lastItem}
        >
          <ItemRow item={row.item} query={row.query} />
        </GroupRow>
      );
    case "canvasMatch":
      return <CanvasMatchCard match={row.match} />;
    case "notice":
      return (
        <Banner
          tone="neutral"
          icon="search"
          message={row.message}
          style={styles.notice}
        />
      );
    case "more":
      return (
        <Button
          label={row.label}
          variant="link"
          onPress={() => onExpandSection(row.section)}
        />
      );
  }
}
