import { Fragment } from "react";
import { View } from "react-native";
import { isChecklistBlock } from "../../domain/note/bodyBlocks";
import { useBodyBlocks } from "../../hooks/note/useBodyBlocks";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import NoteBlock from "./NoteBlock";
import { createStyles } from "./NoteBody.styles";

function ActionRow({ label, icon, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.addRow}>
      <Icon name={icon} size={26} color="accent" style={styles.addIcon} />
      <AppText variant="bodyStrong" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

/** The text of a `useNoteEditor`. A note without checklist lines is a single field. */
export default function NoteBody({ editor, isReadOnly }) {
  const styles = useStyles(createStyles);
  const { blocks, visibleCount, focusRequestId, actions } =
    useBodyBlocks(editor);
  const hasHeading =
    !isChecklistBlock(blocks[0]) &&
    isChecklistBlock(blocks[1]) &&
    !blocks[0].text.trim().includes("\n");
  const isChecklistEnd = (index) =>
    isChecklistBlock(blocks[index]) && !isChecklistBlock(blocks[index + 1]);

  return (
    <View style={styles.container}>
      {blocks.slice(0, visibleCount).map((block, index) => (
        <Fragment key={block.id}>
          <NoteBlock
            block={block}
            actions={actions}
            placeholder={
              blocks.length === 1 ? "Write something new" : undefined
            }
            isHeading={hasHeading && index === 0}
            isReadOnly={isReadOnly}
            isFocusRequested={block.id === focusRequestId}
          />
          {!isReadOnly && isChecklistEnd(index) && (
            <ActionRow
              label="Add a line"
              icon="plus"
              onPress={() => actions.addLineAfter(block.id)}
            />
          )}
        </Fragment>
      ))}
      {blocks.length > visibleCount && (
        <ActionRow
          label="Show more lines"
          icon="chevron-down"
          onPress={actions.showNextPage}
        />
      )}
    </View>
  );
}
