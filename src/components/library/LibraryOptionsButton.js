import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { openSheet } from "../../stores/sheetStore";
import IconButton from "../common/IconButton";
import LibraryOptionsSheet from "./LibraryOptionsSheet";

function LibraryOptionsButton({ sortOrder, onChangeFilter }) {
  const navigation = useNavigation();
  return (
    <IconButton
      label="Library options"
      icon="sliders"
      onPress={() =>
        openSheet(LibraryOptionsSheet, {
          sortOrder,
          onSort: (order) => onChangeFilter({ sortOrder: order }),
          onNavigate: (routeName) => navigation.navigate(routeName),
        })
      }
    />
  );
}

export default memo(LibraryOptionsButton);
