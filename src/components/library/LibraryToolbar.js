import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import Button from "../common/Button";
import { createStyles } from "./LibraryToolbar.styles";

const SORT_OPTIONS = {
  newest: { label: "Newest first", icon: "arrow-down", opposite: "oldest" },
  oldest: { label: "Oldest first", icon: "arrow-up", opposite: "newest" },
};

export default function LibraryToolbar({ sortOrder, onChangeSortOrder }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { label, icon, opposite } = SORT_OPTIONS[sortOrder];
  return (
    <View style={styles.row}>
      <Button
        label="Recently deleted"
        icon="trash-2"
        variant="subtleLink"
        onPress={() => navigation.navigate("DeletedNotes")}
      />
      <Button
        label={label}
        icon={icon}
        variant="subtleLink"
        accessibilityHint="Reverses the order"
        onPress={() => onChangeSortOrder(opposite)}
      />
    </View>
  );
}
