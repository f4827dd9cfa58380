import { StyleSheet } from "react-native";

// The menu renders outside App, so it works when the theme cannot load.
export const styles = StyleSheet.create({
  // Narrower than the screens' side margin, so it overlaps no control.
  edgeTab: {
    position: "absolute",
    top: "45%",
    right: 0,
    width: 14,
    height: 56,
    alignItems: "flex-end",
  },
  edgeTabHandle: {
    flex: 1,
    width: 5,
    borderTopLeftRadius: 5,
    borderBottomLeftRadius: 5,
    backgroundColor: "#7F899766",
  },
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 20,
    paddingVertical: 64,
    backgroundColor: "#00000080",
  },
  panel: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 420,
    borderRadius: 20,
    backgroundColor: "#1F2630",
  },
  content: { padding: 20, gap: 16 },
  title: { color: "#EDE8E0", fontSize: 20, fontWeight: "600" },
  caption: { color: "#AEB4BC", fontSize: 14 },
  label: { color: "#EDE8E0", fontSize: 15 },
  row: { gap: 8 },
  options: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: {
    minHeight: 44,
    justifyContent: "center",
    paddingHorizontal: 14,
    borderRadius: 12,
    backgroundColor: "#2A333F",
  },
  selected: { backgroundColor: "#94502F" },
});
