import { useNavigation } from "@react-navigation/native";
import Group from "../common/Group";
import ListRow from "../common/ListRow";

export default function RecentlyDeletedRow({ style }) {
  const navigation = useNavigation();
  return (
    <Group style={style}>
      <ListRow
        icon="trash-2"
        title="Recently deleted"
        onPress={() => navigation.navigate("DeletedNotes")}
      />
    </Group>
  );
}
