import { Platform } from "react-native";
import appConfig from "../../app.json";
import AppText from "../components/common/AppText";
import Button from "../components/common/Button";
import ButtonRow from "../components/common/ButtonRow";
import Group from "../components/common/Group";
import EmptyState from "../components/feedback/EmptyState";
import Screen from "../components/screen/Screen";
import ScreenScrollView from "../components/screen/ScreenScrollView";
import InfoRow from "../components/settings/InfoRow";
import { formatErrorLog } from "../presentation/errorLogText";
import { shareText } from "../presentation/shareText";
import { useDateFormat } from "../stores/clockStore";
import { clearErrorLog, useErrorLogStore } from "../stores/errorLogStore";
import { useStyles } from "../theme/useStyles";
import { createStyles } from "./ErrorLogScreen.styles";

const DEVICE = `Lowtide ${appConfig.expo.version}, ${Platform.OS} ${Platform.Version}`;

function describeEntry({ codes, count, occurredAt }, dateFormat) {
  const time = `${dateFormat.formatShortDate(occurredAt)}, ${dateFormat.formatTime(occurredAt)}`;
  return `${codes}\n${count > 1 ? `${count} times, last on ${time}` : time}`;
}

export default function ErrorLogScreen() {
  const styles = useStyles(createStyles);
  const dateFormat = useDateFormat();
  const entries = useErrorLogStore((log) => log.entries);

  return (
    <Screen title="Error log">
      <ScreenScrollView contentContainerStyle={styles.content}>
        {entries.length === 0 ? (
          <EmptyState
            title="Nothing to report."
            message="If something goes wrong, its code appears here. Your words never do."
          />
        ) : (
          <>
            <AppText color="textSubtle">
              These codes can help to fix a problem. They hold none of your
              words, and stay on this phone unless you share them.
            </AppText>
            <ButtonRow>
              <Button
                label="Clear"
                variant="secondary"
                onPress={clearErrorLog}
              />
              <Button
                label="Share"
                icon="share"
                onPress={() => shareText(formatErrorLog(entries, DEVICE))}
              />
            </ButtonRow>
            <Group>
              {entries.map((entry) => (
                <InfoRow
                  key={`${entry.step} ${entry.codes}`}
                  title={entry.step}
                  detail={describeEntry(entry, dateFormat)}
                />
              ))}
            </Group>
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
