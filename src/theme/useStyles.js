import { StyleSheet } from "react-native";
import { useTheme } from "./useTheme";

const styleSheetsByTheme = new WeakMap();

function getStyleSheet(theme, createStyles) {
  if (!styleSheetsByTheme.has(theme)) styleSheetsByTheme.set(theme, new Map());
  const styleSheets = styleSheetsByTheme.get(theme);
  if (!styleSheets.has(createStyles)) {
    styleSheets.set(createStyles, StyleSheet.create(createStyles(theme)));
  }
  return styleSheets.get(createStyles);
}

/** Returns `createStyles(theme)`, computed once per theme for all instances. */
export function useStyles(createStyles) {
  return getStyleSheet(useTheme(), createStyles);
}
