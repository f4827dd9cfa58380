import {
  describeLink,
  getNodeName,
  RELATION_LABELS,
} from "../../domain/canvas/canvasText";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import { RELATION_COLORS } from "./RelationLine";

/** A link as a sentence whose relation stands out from the two node names. */
export default function LinkRow({ link, onPress }) {
  const { fromNode, toNode, relation } = link;
  return (
    <ListRow
      aria-label={describeLink(link)}
      title={
        <>
          {getNodeName(fromNode)}{" "}
          <AppText variant="bodyStrong" color={RELATION_COLORS[relation]}>
            {RELATION_LABELS[relation]}
          </AppText>{" "}
          {getNodeName(toNode)}
        </>
      }
      onPress={onPress}
    />
  );
}
