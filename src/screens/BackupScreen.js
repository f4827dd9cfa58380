import BackupMenu from "../components/backup/BackupMenu";
import BackupProgress from "../components/backup/BackupProgress";
import ImportPreview from "../components/backup/ImportPreview";
import ImportResult from "../components/backup/ImportResult";
import Screen from "../components/screen/Screen";
import ScreenScrollView from "../components/screen/ScreenScrollView";
import { useBackup } from "../hooks/backup/useBackup";

export default function BackupScreen() {
  const { state, percent, ...actions } = useBackup();
  return (
    <Screen title="Export and import">
      {/* The key scrolls to the top for each step and each notice. */}
      <ScreenScrollView key={state.notice?.message ?? state.step}>
        {state.step === "menu" && (
          <BackupMenu
            notice={state.notice}
            onExportBackup={actions.shareBackup}
            onExportMarkdown={actions.shareMarkdown}
            onImport={actions.pickBackup}
          />
        )}
        {state.step === "working" && (
          <BackupProgress
            operation={state.operation}
            percent={percent}
            onCancel={actions.showMenu}
          />
        )}
        {state.step === "preview" && (
          <ImportPreview
            exportedAt={state.backup.exportedAt}
            summary={state.summary}
            errorMessage={state.errorMessage}
            onConfirm={actions.confirmImport}
            onCancel={actions.showMenu}
          />
        )}
        {state.step === "result" && (
          <ImportResult summary={state.summary} onDone={actions.showMenu} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
