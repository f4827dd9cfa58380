import { memo } from "react";
import { Platform, View } from "react-native";
import AppText from "../components/common/AppText";
import Icon from "../components/common/Icon";
import Touchable from "../components/common/Touchable";
import { useStyles } from "../theme/useStyles";
import { createStyles } from "./TabBar.styles";

// VoiceOver has no trait for "tab", and would read one as plain text.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

const TabButton = memo(function TabButton({
  routeKey,
  name,
  iconName,
  isSelected,
  navigate,
  emit,
}) {
  const styles = useStyles(createStyles);

  function selectTab() {
    // `useScrollToTop` responds to this event on the tab that is already selected.
    emit({ type: "tabPress", target: routeKey, canPreventDefault: true });
    navigate(name);
  }
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={name}
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon
          name={iconName}
          size={19}
          color={isSelected ? "onPrimary" : "textSubtle"}
        />
      </View>
      <AppText
        variant="tab"
        color={isSelected ? "text" : "textSubtle"}
        style={isSelected && styles.selectedLabel}
      >
        {name}
      </AppText>
    </Touchable>
  );
});

export default function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            routeKey={route.key}
            name={route.name}
            iconName={descriptors[route.key].options.iconName}
            isSelected={index === state.index}
            navigate={navigation.navigate}
            emit={navigation.emit}
          />
        ))}
      </View>
    </View>
  );
}
