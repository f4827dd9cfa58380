import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Group from "../common/Group";
import ListRow from "../common/ListRow";
import SectionLabel from "../common/SectionLabel";
import Banner from "../feedback/Banner";
import InfoRow from "../settings/InfoRow";
import { createStyles } from "./backupStyles";

/** `notice` is null, or the props of a `Banner` about the last attempt. */
export default function BackupMenu({
  notice,
  onExportBackup,
  onExportMarkdown,
  onImport,
}) {
  const styles = useStyles(createStyles);
  return (
    <>
      {notice && <Banner {...notice} style={styles.notice} />}
      <SectionLabel title="Export" />
      <Group>
        <ListRow
          title="Export a backup"
          subtitle="Notes, tasks, events and canvases"
          icon="archive"
          onPress={onExportBackup}
        />
        <ListRow
          title="Export notes as text"
          subtitle="Markdown, to read in other apps"
          icon="file-text"
          onPress={onExportMarkdown}
        />
      </Group>
      <AppText variant="caption" color="textSubtle" style={styles.hint}>
        Anyone who has the file can read it, so keep it somewhere private.
      </AppText>
      <SectionLabel title="Import" />
      <Group>
        <ListRow
          title="Import notes or a backup"
          subtitle="Google Keep, Simplenote, text files or Lowtide"
          icon="download"
          onPress={onImport}
        />
      </Group>
      <SectionLabel title="Changing phones" />
      <Group>
        <InfoRow
          icon="smartphone"
          title="iPhone to Android, or back"
          detail="Export a backup on the old phone, send the file to the new one, and import it there."
        />
      </Group>
    </>
  );
}
