import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import AppText from "./AppText";
import Icon from "./Icon";
import { createStyles } from "./ListRow.styles";
import Touchable from "./Touchable";

/** A pressable row of a `Group`. `accessory` replaces the chevron. */
export default function ListRow({
  title,
  subtitle,
  subtitleColor = "textSubtle",
  icon,
  color = "text",
  accessory = <Icon name="chevron-right" color="textSubtle" />,
  ...props
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      style={styles.row}
      {...props}
    >
      {icon && (
        <View style={styles.iconTile}>
          <Icon name={icon} size={19} color={color} />
        </View>
      )}
      <View style={styles.text}>
        <AppText color={color}>{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {accessory}
    </Touchable>
  );
}
