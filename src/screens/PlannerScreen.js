import Screen from "../components/common/Screen";
import PlannerList from "../components/planner/PlannerList";

export default function PlannerScreen() {
  return (
    <Screen title="Planner" isTab>
      <PlannerList />
    </Screen>
  );
}
