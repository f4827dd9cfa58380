import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { openSheet } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import IconButton from "../common/IconButton";
import Touchable from "../common/Touchable";
import DisplaySheet from "../settings/DisplaySheet";
import { createStyles } from "./ScreenHeader.styles";

/** A tab has a large title and the gear; any other screen has Back. */
function ScreenHeader({ title, isTab = false, headerActions, onTitlePress }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const heading = (
    <AppText
      role="heading"
      variant={isTab ? "title" : "headerTitle"}
      numberOfLines={2}
      style={[styles.title, !isTab && styles.titleAfterBack]}
    >
      {title}
    </AppText>
  );
  return (
    <View style={styles.header}>
      {!isTab && (
        <IconButton
          label="Back"
          icon="chevron-left"
          onPress={() => navigation.goBack()}
        />
      )}
      {onTitlePress ? (
        <Touchable
          aria-label={`${title}, options`}
          onPress={onTitlePress}
          style={styles.titleArea}
        >
          {heading}
          <Icon name="chevron-down" size={16} color="textSubtle" />
        </Touchable>
      ) : (
        <View style={styles.titleArea}>{heading}</View>
      )}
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

export default memo(ScreenHeader);
