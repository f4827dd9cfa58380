import BackupMenu from "../components/backup/BackupMenu";
import BackupProgress from "../components/backup/BackupProgress";
import Screen from "../components/screen/Screen";
import ScreenScrollView from "../components/screen/ScreenScrollView";
import { useBackup } from "../hooks/backup/useBackup";

export default function BackupScreen({ navigation }) {
  const { state, percent, ...actions } = useBackup();
  return (
    <Screen title="Export and import">
      {/* The key scrolls to the top for each step and each notice. */}
      <ScreenScrollView key={state.notice?.message ?? state.step}>
        {state.step === "menu" ? (
          <BackupMenu
            notice={state.notice}
            onExportBackup={actions.shareBackup}
            onExportMarkdown={actions.shareMarkdown}
            onImport={() => navigation.navigate("Import")}
          />
        ) : (
          <BackupProgress
            operation="export"
            percent={percent}
            onCancel={actions.showMenu}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
