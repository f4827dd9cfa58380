import { useCallback } from "react";
import { View } from "react-native";
import { TABLE } from "../../database/events";
import { listRevisions } from "../../database/notes/revisionRepository";
import { RETENTION_DAYS } from "../../domain/note/noteRules";
import { usePagedQuery } from "../../hooks/data/usePagedQuery";
import { withSheetClosed } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Button from "../common/Button";
import QueryErrorBanner from "../feedback/QueryErrorBanner";
import SheetContent from "../sheet/SheetContent";
import RevisionCard from "./RevisionCard";
import { createStyles } from "./RevisionsSheet.styles";

const TABLES = [TABLE.notes, TABLE.revisions];

function describeRevisions(isEmpty, isDeleted) {
  const retention = `Kept for ${RETENTION_DAYS} days.`;
  if (isEmpty) return null;
  return isDeleted
    ? `${retention} Restore the note first to bring one back.`
    : `${retention} Restoring one keeps today’s text here too.`;
}

/** Lists the revisions of `note`. Restore calls `onRestore(revision)`. */
export default function RevisionsSheet({ note, onRestore }) {
  const styles = useStyles(createStyles);
  const query = usePagedQuery(
    useCallback(
      (transaction, range) => listRevisions(transaction, note.id, range),
      [note.id],
    ),
    TABLES,
  );
  const revisions = query.page?.results;
  const isEmpty = revisions?.length === 0;
  const isDeleted = note.deletedAt !== null;

  return (
    <SheetContent
      title="Earlier versions"
      subtitle={describeRevisions(isEmpty, isDeleted)}
    >
      <View style={styles.list}>
        <QueryErrorBanner queries={[query]} />
        {isEmpty && (
          <AppText color="textSubtle">
            {`None yet. If you remove more than a word or two, the text from before stays here for ${RETENTION_DAYS} days.`}
          </AppText>
        )}
        {revisions?.map((revision) => (
          <RevisionCard
            key={revision.id}
            revision={revision}
            currentBody={note.body}
            onRestore={
              isDeleted ? null : withSheetClosed(() => onRestore(revision))
            }
          />
        ))}
        {query.hasMore && (
          <Button
            label="Show older"
            variant="secondary"
            onPress={query.loadMore}
          />
        )}
      </View>
    </SheetContent>
  );
}
