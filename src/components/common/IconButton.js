import { useStyles } from "../../theme/useStyles";
import Icon from "./Icon";
import { createStyles } from "./IconButton.styles";
import Touchable from "./Touchable";

/** A round button showing `icon`, or `children`. `variant`: outlined, primary, muted or plain. */
export default function IconButton({
  label,
  icon,
  variant = "outlined",
  isDisabled = false,
  children,
  ...props
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
      {...props}
    >
      {children ?? (
        <Icon
          name={icon}
          color={variant === "primary" ? "onPrimary" : "text"}
        />
      )}
    </Touchable>
  );
}
