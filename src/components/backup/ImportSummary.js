import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import { listSummaryRows } from "../../utils/backupText";
import AppText from "../common/AppText";
import Group from "../common/Group";
import Icon from "../common/Icon";
import { createStyles } from "./backupStyles";

/** What an import will do, or has done when `isFinished`. */
export default function ImportSummary({ summary, isFinished = false }) {
  const styles = useStyles(createStyles);
  return (
    <Group>
      {listSummaryRows(summary, isFinished).map(
        ({ action, icon, title, detail }) => (
          <View
            key={action}
            accessible
            aria-label={`${title}: ${detail}`}
            style={styles.row}
          >
            <Icon name={icon} color="accent" />
            <View style={styles.rowText}>
              <AppText>{title}</AppText>
              <AppText variant="caption" color="textSubtle">
                {detail}
              </AppText>
            </View>
          </View>
        ),
      )}
    </Group>
  );
}
