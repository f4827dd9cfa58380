import { View } from "react-native";
import {
  describeLink,
  getNodeName,
  RELATION_LABELS,
} from "../../domain/canvas/canvasText";
import { withSheetClosed } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ButtonRow from "../common/ButtonRow";
import Group from "../common/Group";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import SheetContent from "../sheet/SheetContent";
import { createStyles, SAMPLE_LENGTH } from "./LinkSheet.styles";
import RelationLine from "./RelationLine";

/** Chooses the relation of a new link, or changes an existing one, which an `oppositeLink` makes irreversible. */
export default function LinkSheet({
  link,
  oppositeLink,
  onSelectRelation,
  onReverse,
  onDelete,
}) {
  const styles = useStyles(createStyles);
  const isNew = link.relation === undefined;
  const subtitle = isNew
    ? `${getNodeName(link.fromNode)} … ${getNodeName(link.toNode)}`
    : describeLink(link);

  return (
    <SheetContent title="How do they connect?" subtitle={subtitle}>
      <Group role="radiogroup" aria-label="Relation">
        {Object.entries(RELATION_LABELS).map(([relation, label]) => (
          <Touchable
            key={relation}
            role="radio"
            aria-label={label}
            aria-checked={relation === link.relation}
            onPress={withSheetClosed(() => onSelectRelation(relation))}
            style={styles.row}
          >
            <View style={styles.sample}>
              <RelationLine relation={relation} maxLength={SAMPLE_LENGTH} />
            </View>
            <AppText variant="bodyStrong" style={styles.label}>
              {label}
            </AppText>
            {relation === link.relation && <Icon name="check" />}
          </Touchable>
        ))}
      </Group>
      {oppositeLink && (
        <AppText variant="caption" color="textSubtle">
          The other way: {describeLink(oppositeLink)}
        </AppText>
      )}
      {!isNew && (
        <ButtonRow>
          {!oppositeLink && (
            <Button
              label="Reverse"
              icon="repeat"
              variant="secondary"
              onPress={withSheetClosed(onReverse)}
            />
          )}
          <Button
            label="Delete link"
            icon="trash-2"
            variant="danger"
            onPress={withSheetClosed(onDelete)}
          />
        </ButtonRow>
      )}
    </SheetContent>
  );
}
