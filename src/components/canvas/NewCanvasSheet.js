import { createCanvas } from "../../database/canvas/canvasRepository";
import { useWrite } from "../../hooks/data/useWrite";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import { useSingleFlight } from "../../hooks/useSingleFlight";
import { closeSheet } from "../../stores/sheetStore";
import Group from "../common/Group";
import ListRow from "../common/ListRow";
import SheetContent from "../sheet/SheetContent";

const TEMPLATE_ROWS = {
  blank: { icon: "square", title: "Blank", subtitle: "An open space" },
  explore: {
    icon: "compass",
    title: "Explore an idea",
    subtitle: "Look at it from every side",
  },
  compare: {
    icon: "columns",
    title: "Compare two ideas",
    subtitle: "What is alike, what is different",
  },
  plan: {
    icon: "flag",
    title: "Plan a project",
    subtitle: "From the goal to the first step",
  },
};

export default function NewCanvasSheet() {
  const { openCanvas } = useRecordNavigation();
  const runWrite = useWrite();
  const startCanvas = useSingleFlight(async (template) => {
    const { isSaved, result: canvas } = await runWrite((transaction) =>
      createCanvas(transaction, template),
    );
    if (!isSaved) return;
    closeSheet();
    openCanvas(canvas.id);
  });

  return (
    <SheetContent title="Start a canvas">
      <Group>
        {Object.entries(TEMPLATE_ROWS).map(([template, row]) => (
          <ListRow
            key={template}
            {...row}
            onPress={() => startCanvas(template)}
          />
        ))}
      </Group>
    </SheetContent>
  );
}
