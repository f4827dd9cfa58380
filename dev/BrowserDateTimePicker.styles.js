export function createInputStyle({ isDark, accentColor }) {
  return {
    boxSizing: "border-box",
    width: "calc(100% - 32px)",
    margin: "4px 16px",
    minHeight: 52,
    padding: "0 16px",
    border: `1.5px solid ${accentColor}`,
    borderRadius: 14,
    background: "transparent",
    color: isDark ? "#EDE8E0" : "#2E2B27",
    colorScheme: isDark ? "dark" : "light",
    accentColor,
    fontFamily: "DMSans_500Medium, DMSans_400Regular, system-ui, sans-serif",
    fontSize: 17,
  };
}
