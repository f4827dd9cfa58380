import PlannerList from "../components/planner/PlannerList";
import Screen from "../components/screen/Screen";

export default function PlannerScreen() {
  return (
    <Screen title="Planner" isTab>
      <PlannerList />
    </Screen>
  );
}
