import {
  createCanvas,
  listCanvasSummaries,
} from "../../database/canvas/canvasRepository";
import { ensureNoteNode } from "../../database/canvas/nodePlacement";
import { TABLE } from "../../database/events";
import { usePagedQuery } from "../../hooks/data/usePagedQuery";
import { useWrite } from "../../hooks/data/useWrite";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import { useSingleFlight } from "../../hooks/useSingleFlight";
import { formatCount } from "../../presentation/formatCount";
import { closeSheet } from "../../stores/sheetStore";
import Button from "../common/Button";
import Group from "../common/Group";
import ListRow from "../common/ListRow";
import QueryErrorBanner from "../feedback/QueryErrorBanner";
import SheetContent from "../sheet/SheetContent";

const TABLES = [TABLE.canvases];

export default function AddToCanvasSheet({ note }) {
  const { openCanvas } = useRecordNavigation();
  const runWrite = useWrite();
  const query = usePagedQuery(listCanvasSummaries, TABLES);

  /** A null `canvasId` creates a blank canvas. */
  const addToCanvas = useSingleFlight(async (canvasId) => {
    const { isSaved, result: node } = await runWrite(async (transaction) =>
      ensureNoteNode(
        transaction,
        canvasId ?? (await createCanvas(transaction, "blank")).id,
        note.id,
      ),
    );
    if (!isSaved) return;
    closeSheet();
    openCanvas(node.canvasId, node.id);
  });

  return (
    <SheetContent title="Add to a canvas">
      <QueryErrorBanner queries={[query]} />
      <Group>
        <ListRow
          icon="plus"
          title="New canvas"
          onPress={() => addToCanvas(null)}
        />
        {query.page?.results.map(({ id, content, nodeCount }) => (
          <ListRow
            key={id}
            icon="map"
            title={content.canvas.name}
            subtitle={formatCount(nodeCount, "idea")}
            onPress={() => addToCanvas(id)}
          />
        ))}
      </Group>
      {query.hasMore && (
        <Button label="Show more" variant="link" onPress={query.loadMore} />
      )}
    </SheetContent>
  );
}
