import Feather from "@expo/vector-icons/Feather";
import { memo } from "react";
import { useTheme } from "../../theme/useTheme";

/** A decorative Feather icon. The enclosing control carries the label. */
function Icon({ name, size = 20, color = "text", style }) {
  const { colors, iconScale } = useTheme();
  return (
    <Feather
      aria-hidden
      name={name}
      size={Math.round(size * iconScale)}
      color={colors[color]}
      style={style}
    />
  );
}

export default memo(Icon);
