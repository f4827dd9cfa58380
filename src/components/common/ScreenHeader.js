import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { openSheet } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import DisplaySheet from "../settings/DisplaySheet";
import AppText from "./AppText";
import IconButton from "./IconButton";
import { createStyles } from "./ScreenHeader.styles";

/** A tab has a large title and the gear; any other screen has Back. */
export default function ScreenHeader({ title, isTab = false, headerActions }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {!isTab && (
        <IconButton
          label="Back"
          icon="chevron-left"
          onPress={() => navigation.goBack()}
        />
      )}
      <AppText
        role="heading"
        variant={isTab ? "title" : "headerTitle"}
        numberOfLines={2}
        style={[styles.title, !isTab && styles.titleAfterBack]}
      >
        {title}
      </AppText>
      {headerActions}
      <IconButton
        label="Display settings"
        onPress={() => openSheet(DisplaySheet)}
      >
        <AppText variant="headerTitle">Aa</AppText>
      </IconButton>
      {isTab && (
        <IconButton
          label="Settings"
          icon="settings"
          onPress={() => navigation.navigate("Settings")}
        />
      )}
    </View>
  );
}
