import { View } from "react-native";
import CalendarBanner from "./CalendarBanner";
import EnergySlider from "./EnergySlider";

/** `energyLevel` is the level that the list below currently reflects. */
export default function PlannerHeader({ energyLevel, ...bannerProps }) {
  return (
    <View testID={`tasks-for-level-${energyLevel}`}>
      <EnergySlider />
      <CalendarBanner {...bannerProps} />
    </View>
  );
}
