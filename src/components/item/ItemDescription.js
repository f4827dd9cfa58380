import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import EnergyCostBadge from "./EnergyCostBadge";
import { createStyles } from "./ItemDescription.styles";

/** An item's line of details, after the bars of a cost above "low". */
export default function ItemDescription({ item, description }) {
  const styles = useStyles(createStyles);
  if (!description) return null;
  return (
    <View style={styles.details}>
      {item.kind === "task" && item.energyCost !== "low" && (
        <EnergyCostBadge energyCost={item.energyCost} />
      )}
      <AppText variant="caption" color="textSubtle" style={styles.description}>
        {description}
      </AppText>
    </View>
  );
}
