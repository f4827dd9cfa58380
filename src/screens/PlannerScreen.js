import { useDeferredValue } from "react";
import Screen from "../components/common/Screen";
import PlannerList from "../components/planner/PlannerList";
import { useSettingsStore } from "../stores/settingsStore";

export default function PlannerScreen() {
  // Deferred, so that the slider follows the finger while the list catches up.
  const energyLevel = useDeferredValue(
    useSettingsStore((settings) => settings.energyLevel),
  );
  return (
    <Screen title="Planner" isTab>
      <PlannerList energyLevel={energyLevel} />
    </Screen>
  );
}
