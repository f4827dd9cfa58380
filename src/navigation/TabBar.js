import { View } from "react-native";
import AppText from "../components/common/AppText";
import Icon from "../components/common/Icon";
import Touchable from "../components/common/Touchable";
import { useStyles } from "../theme/useStyles";
import { createStyles } from "./TabBar.styles";

export default function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Icon
                  name={descriptors[route.key].options.iconName}
                  size={19}
                  color={isSelected ? "onPrimary" : "textSubtle"}
                />
              </View>
              <AppText
                variant="tab"
                color={isSelected ? "text" : "textSubtle"}
                style={isSelected && styles.selectedLabel}
              >
                {route.name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
