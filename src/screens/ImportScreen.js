import BackupProgress from "../components/backup/BackupProgress";
import ImportPreview from "../components/backup/ImportPreview";
import ImportResult from "../components/backup/ImportResult";
import Button from "../components/common/Button";
import Banner from "../components/feedback/Banner";
import Screen from "../components/screen/Screen";
import ScreenScrollView from "../components/screen/ScreenScrollView";
import { useBackup } from "../hooks/backup/useBackup";

export default function ImportScreen() {
  const { state, percent, ...actions } = useBackup();
  return (
    <Screen title="Import">
      <ScreenScrollView key={state.notice?.message ?? state.step}>
        {state.notice && <Banner {...state.notice} />}
        {state.step === "menu" && (
          <Button label="Choose a file" onPress={actions.pickBackup} />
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
