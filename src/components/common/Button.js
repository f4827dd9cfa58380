import { useStyles } from "../../theme/useStyles";
import AppText from "./AppText";
import { createStyles } from "./Button.styles";
import Icon from "./Icon";
import Touchable from "./Touchable";

const LABEL_COLORS = {
  primary: "onPrimary",
  secondary: "text",
  danger: "danger",
  link: "accent",
  subtleLink: "textSubtle",
  dangerLink: "danger",
  disabled: "textSubtle",
};

/** `variant` is a key of `LABEL_COLORS`. */
export default function Button({
  label,
  icon,
  variant = "primary",
  isDisabled = false,
  style,
  ...props
}) {
  const styles = useStyles(createStyles);
  const appearance = isDisabled ? "disabled" : variant;
  const color = LABEL_COLORS[appearance];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, styles[appearance], style]}
      {...props}
    >
      {icon && (
        <Icon
          name={icon}
          size={variant === "subtleLink" ? 16 : 18}
          color={color}
        />
      )}
      <AppText
        variant={variant === "subtleLink" ? "captionStrong" : "button"}
        color={color}
        style={[styles.label, icon && styles.labelAfterIcon]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
