import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import { createStyles } from "./InfoRow.styles";

/** A read-only row of a `Group`. */
export default function InfoRow({ icon, title, detail }) {
  const styles = useStyles(createStyles);
  return (
    <View accessible aria-label={`${title}: ${detail}`} style={styles.row}>
      {icon && <Icon name={icon} color="accent" style={styles.icon} />}
      <View style={styles.text}>
        <AppText>{title}</AppText>
        <AppText variant="caption" color="textSubtle">
          {detail}
        </AppText>
      </View>
    </View>
  );
}
