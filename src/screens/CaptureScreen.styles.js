import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({ viewport: { flex: 1 } });
