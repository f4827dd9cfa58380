import BackupProgress from "../components/backup/BackupProgress";
import ImportPreview from "../components/import/ImportPreview";
import ImportResult from "../components/import/ImportResult";
import ImportStart from "../components/import/ImportStart";
import Screen from "../components/screen/Screen";
import ScreenScrollView from "../components/screen/ScreenScrollView";
import { useImport } from "../hooks/import/useImport";

export default function ImportScreen({ navigation }) {
  const { state, percent, pickFiles, confirmImport, cancelImport } =
    useImport();
  return (
    <Screen title="Import">
      {state.step === "start" && (
        <ImportStart notice={state.notice} onPick={pickFiles} />
      )}
      {state.step === "working" && (
        <ScreenScrollView>
          <BackupProgress
            operation={state.operation}
            percent={percent}
            onCancel={cancelImport}
          />
        </ScreenScrollView>
      )}
      {state.step === "preview" && (
        <ImportPreview
          source={state.source}
          summary={state.summary}
          errorMessage={state.errorMessage}
          onConfirm={confirmImport}
          onCancel={cancelImport}
        />
      )}
      {state.step === "result" && (
        <ImportResult
          source={state.source}
          summary={state.summary}
          onDone={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
