import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import AppText from "../components/common/AppText";
import Button from "../components/common/Button";
import Group from "../components/common/Group";
import FieldMessage from "../components/feedback/FieldMessage";
import ProgressCard from "../components/feedback/ProgressCard";
import RepairCapture from "../components/repair/RepairCapture";
import ScreenScrollView from "../components/screen/ScreenScrollView";
import InfoRow from "../components/settings/InfoRow";
import { useRepair } from "../hooks/startup/useRepair";
import {
  describeRepairError,
  describeReport,
  listReportRows,
} from "../presentation/repairText";
import { useStyles } from "../theme/useStyles";
import { createStyles } from "./RepairScreen.styles";

const DAMAGE_MESSAGE =
  "Part of the file that holds your notes is damaged. It’s nothing you did. Repair copies everything that can be read into a new file. Keep Lowtide installed.";
const FAILED_RETRY_MESSAGE = "Tried again, and the file is still damaged.";

function RepairActions({ repair, hasRetryFailed }) {
  if (repair.report)
    return (
      <>
        <Group>
          {listReportRows(repair.report).map(({ table, ...row }) => (
            <InfoRow key={table} {...row} />
          ))}
        </Group>
        <Button label="Continue" onPress={repair.openApp} />
      </>
    );
  if (repair.isRepairing)
    return (
      <ProgressCard
        message="Repairing…"
        detail="With many notes, this can take a few minutes."
      />
    );
  const errorMessage = repair.repairError
    ? describeRepairError(repair.repairError)
    : hasRetryFailed && FAILED_RETRY_MESSAGE;
  return (
    <>
      <FieldMessage message={errorMessage} />
      <Button
        label="Repair"
        icon="tool"
        isDisabled={repair.isOpeningApp}
        onPress={repair.startRepair}
      />
      <Button label="Try again" variant="link" onPress={repair.openApp} />
    </>
  );
}

/** Replaces the app while its database is damaged. `startup` is the result of `useStartup`. */
export default function RepairScreen({ startup }) {
  const styles = useStyles(createStyles);
  const repair = useRepair(startup);
  const { report } = repair;
  return (
    <SafeAreaView edges={["top", "left", "right"]} style={styles.screen}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View aria-live="polite" style={styles.section}>
          <AppText role="heading" variant="title">
            {report ? "Repair is done" : "Your notes need a repair"}
          </AppText>
          <AppText color="textSubtle">
            {report ? describeReport(report) : DAMAGE_MESSAGE}
          </AppText>
        </View>
        <View style={styles.section}>
          <RepairActions
            repair={repair}
            hasRetryFailed={startup.retryCount > 0}
          />
        </View>
        <RepairCapture repair={repair} />
      </ScreenScrollView>
    </SafeAreaView>
  );
}
