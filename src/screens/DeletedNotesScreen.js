import { View } from "react-native";
import AppText from "../components/common/AppText";
import Button from "../components/common/Button";
import EmptyState from "../components/feedback/EmptyState";
import QueryErrorBanner from "../components/feedback/QueryErrorBanner";
import DeletedRecordCard from "../components/library/DeletedRecordCard";
import Screen from "../components/screen/Screen";
import ScreenList from "../components/screen/ScreenList";
import ConfirmSheet from "../components/sheet/ConfirmSheet";
import { RETENTION_DAYS } from "../domain/note/noteRules";
import { useDeletedRecords } from "../hooks/library/useDeletedRecords";
import { openSheet } from "../stores/sheetStore";
import { useStyles } from "../theme/useStyles";
import { createStyles } from "./DeletedNotesScreen.styles";

const RETENTION_MESSAGE = `Deleted notes and canvases wait here for ${RETENTION_DAYS} days, in case you want them back.`;

export default function DeletedNotesScreen() {
  const styles = useStyles(createStyles);
  const { query, restoreDeletedRecord, purgeDeletedRecords } =
    useDeletedRecords();
  const records = query.data ?? [];

  function confirmPurge(records) {
    const subject =
      records.length === 1
        ? `this ${records[0].type}`
        : `all ${records.length}`;
    openSheet(ConfirmSheet, {
      title: `Delete ${subject} for good?`,
      message: "This can’t be undone.",
      cancelLabel: "Keep",
      confirmLabel: "Delete for good",
      onConfirm: () => purgeDeletedRecords(records),
    });
  }

  return (
    <Screen title="Recently deleted">
      <ScreenList
        rows={records.map((record) => ({
          type: record.type,
          key: record.id,
          record,
        }))}
        renderRow={({ record }) => (
          <DeletedRecordCard
            record={record}
            onRestore={() => restoreDeletedRecord(record)}
            onPurge={() => confirmPurge([record])}
          />
        )}
        ListHeaderComponent={
          <>
            <QueryErrorBanner queries={[query]} />
            {records.length > 0 && (
              <View style={styles.introduction}>
                <AppText variant="caption" color="textSubtle">
                  {RETENTION_MESSAGE}
                </AppText>
                {records.length > 1 && (
                  <Button
                    label="Delete all for good"
                    icon="trash-2"
                    variant="subtleLink"
                    onPress={() => confirmPurge(records)}
                    style={styles.purgeButton}
                  />
                )}
              </View>
            )}
          </>
        }
        ListEmptyComponent={
          query.data && (
            <EmptyState title="Nothing here." message={RETENTION_MESSAGE} />
          )
        }
      />
    </Screen>
  );
}
