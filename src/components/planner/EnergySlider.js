import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import {
  MAX_ENERGY_LEVEL,
  MIN_ENERGY_LEVEL,
} from "../../domain/planner/energyRule";
import { useUpdateSettings } from "../../hooks/data/useUpdateSettings";
import { useHaptics } from "../../hooks/useHaptics";
import { describeEnergyAge } from "../../presentation/agendaText";
import { useDateFormat, useToday } from "../../stores/clockStore";
import { useSettingsStore } from "../../stores/settingsStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import { createStyles, THUMB_SIZE } from "./EnergySlider.styles";

const LABEL = "My energy right now";
const LEVEL_NAMES = ["Running on empty", "Low", "Steady", "Good", "Full"];
const STEP_COUNT = MAX_ENERGY_LEVEL - MIN_ENERGY_LEVEL;
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

const getStepOffset = (step) => `${(step / STEP_COUNT) * 100}%`;

/** Sets `energyLevel` by tap, by drag or by a screen reader's adjust gesture. A tap on the current level confirms it for today. */
export default function EnergySlider({ level }) {
  const styles = useStyles(createStyles);
  const updateSettings = useUpdateSettings();
  const playHaptic = useHaptics();
  const [width, setWidth] = useState(0);
  const today = useToday();
  const energySetDate = useSettingsStore((settings) => settings.energySetDate);
  const ageText = describeEnergyAge(energySetDate, today, useDateFormat());
  const currentStep = level - MIN_ENERGY_LEVEL;

  function selectLevel(requestedLevel) {
    const energyLevel = Math.min(
      MAX_ENERGY_LEVEL,
      Math.max(MIN_ENERGY_LEVEL, requestedLevel),
    );
    const settings = useSettingsStore.getState();
    if (
      energyLevel === settings.energyLevel &&
      today === settings.energySetDate
    )
      return;
    playHaptic();
    updateSettings({ energyLevel, energySetDate: today });
  }

  function selectLevelAt({ x }) {
    const fraction = (x - THUMB_SIZE / 2) / (width - THUMB_SIZE);
    selectLevel(MIN_ENERGY_LEVEL + Math.round(fraction * STEP_COUNT));
  }

  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).onUpdate(selectLevelAt),
    Gesture.Tap()
      .runOnJS(true)
      .maxDuration(2000)
      .maxDistance(10)
      .onStart(selectLevelAt),
  );

  return (
    <View style={styles.card}>
      <View aria-hidden style={styles.heading}>
        <AppText
          variant="caption"
          numberOfLines={1}
          style={styles.caption}
          color={ageText ? "accent" : "textSubtle"}
        >
          {ageText ?? "My energy"}
        </AppText>
        <AppText variant="singleLineHeading" numberOfLines={1}>
          {LEVEL_NAMES[currentStep]}
        </AppText>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={LABEL}
          accessibilityHint={ageText ?? undefined}
          aria-valuemin={MIN_ENERGY_LEVEL}
          aria-valuemax={MAX_ENERGY_LEVEL}
          aria-valuenow={level}
          aria-valuetext={LEVEL_NAMES[currentStep]}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectLevel(
              level + (nativeEvent.actionName === "increment" ? 1 : -1),
            )
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.slider}
        >
          <View style={styles.track} />
          <View style={styles.fillStart} />
          <View style={styles.steps}>
            <View
              style={[styles.fill, { width: getStepOffset(currentStep) }]}
            />
            {LEVEL_NAMES.map((name, step) => (
              <View
                key={name}
                style={[
                  styles.dot,
                  step < currentStep && styles.filledDot,
                  { left: getStepOffset(step) },
                ]}
              />
            ))}
            <View
              style={[styles.thumb, { left: getStepOffset(currentStep) }]}
            />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}
