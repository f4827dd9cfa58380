import { ENERGY_COST_LABELS } from "../../presentation/itemText";
import { withSheetClosed } from "../../stores/sheetStore";
import Group from "../common/Group";
import RadioRow from "../common/RadioRow";
import SheetContent from "../sheet/SheetContent";

export default function EnergyCostSheet({ task, onChange }) {
  return (
    <SheetContent
      title="Energy it takes"
      subtitle="Harder tasks wait out of sight while your energy is low."
    >
      <Group role="radiogroup" aria-label="Energy it takes">
        {Object.entries(ENERGY_COST_LABELS).map(([energyCost, label]) => (
          <RadioRow
            key={energyCost}
            title={label}
            isSelected={energyCost === task.energyCost}
            onPress={withSheetClosed(() => onChange({ energyCost }))}
          />
        ))}
      </Group>
    </SheetContent>
  );
}
