import { useNavigation } from "@react-navigation/native";
import { useStyles } from "../../theme/useStyles";
import Group from "../common/Group";
import ListRow from "../common/ListRow";
import { createStyles } from "./LibraryList.styles";

export default function RecentlyDeletedRow() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  return (
    <Group style={styles.footer}>
      <ListRow
        icon="trash-2"
        title="Recently deleted"
        onPress={() => navigation.navigate("DeletedNotes")}
      />
    </Group>
  );
}
