import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useReloadBlocker } from "../../stores/reloadStore";
import { removeSheet, useSheetStore } from "../../stores/sheetStore";
import { useTheme } from "../../theme/useTheme";
import SheetFrame from "./SheetFrame";
import { styles } from "./SheetHost.styles";

/** Shows the sheet of `sheetStore` over `children`, and above the keyboard. */
export default function SheetHost({ children }) {
  const { sheet, isOpen } = useSheetStore();
  const { motionDurationMs } = useTheme();
  useReloadBlocker(sheet !== null);

  // A sheet's props refer to screens that unmount with this component.
  useEffect(() => removeSheet, []);

  useEffect(() => {
    if (!sheet || isOpen) return undefined;
    const timer = setTimeout(removeSheet, motionDurationMs);
    return () => clearTimeout(timer);
  }, [sheet, isOpen, motionDurationMs]);

  return (
    <>
      <View aria-hidden={isOpen} style={styles.fill}>
        {children}
      </View>
      {sheet && (
        <KeyboardAvoidingView
          behavior="padding"
          style={StyleSheet.absoluteFill}
        >
          <View aria-hidden={!isOpen} style={styles.fill}>
            <SheetFrame key={sheet.id} isOpen={isOpen}>
              <sheet.Component {...sheet.props} />
            </SheetFrame>
            {!isOpen && <View style={StyleSheet.absoluteFill} />}
          </View>
        </KeyboardAvoidingView>
      )}
    </>
  );
}
