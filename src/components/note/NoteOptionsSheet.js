import { shareText } from "../../presentation/shareText";
import { openSheet, withSheetClosed } from "../../stores/sheetStore";
import Group from "../common/Group";
import ListRow from "../common/ListRow";
import SheetContent from "../sheet/SheetContent";
import RevisionsSheet from "./RevisionsSheet";

/** The menu of `note`. `onRestore` is described in `RevisionsSheet`. */
export default function NoteOptionsSheet({ note, onRestore }) {
  return (
    <SheetContent title="This note">
      <Group>
        <ListRow
          icon="share"
          title="Share"
          accessory={null}
          onPress={withSheetClosed(() => shareText(note.body))}
        />
        <ListRow
          icon="clock"
          title="Earlier versions"
          onPress={() => openSheet(RevisionsSheet, { note, onRestore })}
        />
      </Group>
    </SheetContent>
  );
}
