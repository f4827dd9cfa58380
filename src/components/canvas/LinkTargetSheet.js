import { useState } from "react";
import { getNodeName, getNodeText } from "../../domain/canvas/canvasText";
import { matchesClauses } from "../../domain/search/match";
import { parseQuery } from "../../domain/search/parseQuery";
import AppText from "../common/AppText";
import Group from "../common/Group";
import SearchField from "../library/SearchField";
import SheetContent from "../sheet/SheetContent";
import NodeRow from "./NodeRow";

const MAX_ROW_COUNT = 12;

/** Picks the other end of a link from `fromNode`, without a drag. */
export default function LinkTargetSheet({ fromNode, targets, onSelect }) {
  const [query, setQuery] = useState("");
  const { clauses } = parseQuery(query);
  const matches = targets.filter(
    (node) =>
      clauses.length === 0 ||
      matchesClauses([node.label ?? "", getNodeText(node)], clauses),
  );

  return (
    <SheetContent title="Link to…" subtitle={`From ${getNodeName(fromNode)}`}>
      {targets.length > MAX_ROW_COUNT && (
        <SearchField
          value={query}
          onChange={setQuery}
          placeholder="Search this canvas"
        />
      )}
      <Group>
        {matches.slice(0, MAX_ROW_COUNT).map((node) => (
          <NodeRow key={node.id} node={node} onPress={() => onSelect(node)} />
        ))}
      </Group>
      {matches.length === 0 && (
        <AppText color="textSubtle">Nothing found.</AppText>
      )}
      {matches.length > MAX_ROW_COUNT && (
        <AppText color="textSubtle">Search to find the others.</AppText>
      )}
    </SheetContent>
  );
}
