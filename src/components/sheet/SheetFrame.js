import BottomSheet, { BottomSheetBackdrop } from "@gorhom/bottom-sheet";
import { useEffect, useMemo, useRef } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useHardwareBack } from "../../hooks/useHardwareBack";
import {
  closeSheet,
  dismissSheet,
  useSheetStore,
} from "../../stores/sheetStore";
import { MAX_CONTENT_WIDTH } from "../../theme/scales";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import ToastFrame from "../feedback/ToastFrame";
import ToastSlot from "../feedback/ToastSlot";
import { createStyles } from "./SheetFrame.styles";
import { useSheetToast } from "./useSheetToast";

const selectIsGuarded = (state) => state.onDismiss !== null;

function SheetBackdrop(props) {
  const { isDark } = useTheme();
  const isGuarded = useSheetStore(selectIsGuarded);
  // `SheetContent` has the Close button that screen readers use.
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={isDark ? 0.65 : 0.45}
      // A number is the snap point index to move to, and 0 is the open position.
      pressBehavior={isGuarded ? 0 : "close"}
      onPress={dismissSheet}
    />
  );
}

function SheetBackground({ style }) {
  const styles = useStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

/** The sliding surface, as tall as its content. It closes when `isOpen` ends. */
export default function SheetFrame({ isOpen, children }) {
  const { isMotionReduced, motionDurationMs, space } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const marginHorizontal = Math.max(
    left,
    right,
    (width - MAX_CONTENT_WIDTH) / 2,
  );
  const isGuarded = useSheetStore(selectIsGuarded);
  const styles = useStyles(createStyles);
  const { toast, hasRoomAbove, sheetTop } = useSheetToast();
  const areaAboveStyle = useAnimatedStyle(() => ({ height: sheetTop.get() }));
  const hasToast = isOpen && toast !== null;
  const sheetRef = useRef(null);
  const animationConfigs = useMemo(
    () => ({ duration: motionDurationMs, easing: Easing.out(Easing.cubic) }),
    [motionDurationMs],
  );

  useHardwareBack(isOpen, dismissSheet);
  useEffect(() => {
    if (!isOpen) sheetRef.current.forceClose();
  }, [isOpen]);

  return (
    <>
      <BottomSheet
        ref={sheetRef}
        animatedPosition={sheetTop}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={animationConfigs}
        overrideReduceMotion={
          isMotionReduced ? ReduceMotion.Always : ReduceMotion.Never
        }
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enableOverDrag={false}
        enablePanDownToClose={!isGuarded}
        topInset={top + space.md}
        style={{ marginHorizontal }}
        onClose={isOpen ? closeSheet : undefined}
      >
        {children}
        {hasToast && !hasRoomAbove && <ToastSlot toast={toast} />}
      </BottomSheet>
      {hasToast && hasRoomAbove && (
        <Animated.View style={[styles.areaAbove, areaAboveStyle]}>
          <ToastFrame toast={toast} />
        </Animated.View>
      )}
    </>
  );
}
