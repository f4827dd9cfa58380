import { useLayoutEffect, useMemo, useRef, useState } from "react";
import {
  applyBlockText,
  isChecklistBlock,
  parseBlocks,
  PENDING_BLOCK,
  serializeBlocks,
  setBlockChecked,
} from "../../domain/note/bodyBlocks";

// Each rendered block is a native text input, so a long checklist is rendered in pages.
const PAGE_SIZE = 50;

let lastBlockId = 0;

/** Gives the first of `blocks` the id `firstId`, if any, and the others new ids. */
function assignIds(blocks, firstId) {
  return blocks.map((block, index) => ({
    ...block,
    id: (index === 0 && firstId) || ++lastBlockId,
  }));
}

/**
 * The blocks of a `body` that changed elsewhere. One with unchanged text keeps its id
 * from `previousBlocks`, so that the focus stays on the same line. So does a sole block.
 */
function reconcileBlocks(body, previousBlocks) {
  const blocks = parseBlocks(body);
  if (blocks.length === 1) return assignIds(blocks, previousBlocks[0].id);
  const idsByText = new Map();
  for (const { text, id } of previousBlocks) {
    if (!idsByText.has(text)) idsByText.set(text, []);
    idsByText.get(text).push(id);
  }
  return blocks.map((block) => ({
    ...block,
    id: idsByText.get(block.text)?.shift() ?? ++lastBlockId,
  }));
}

/**
 * The text of a `useNoteEditor` as editable blocks. Typing and ticking both go through
 * `editor.changeText`, so neither can overwrite the other. `actions` has a stable
 * identity, and `focusRequestId` is the id of a block that must take the focus.
 */
export function useBodyBlocks(editor) {
  const [state, setState] = useState(() => ({
    body: editor.text,
    blocks: assignIds(parseBlocks(editor.text)),
  }));
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [focusRequestId, setFocusRequestId] = useState(null);
  if (state.body !== editor.text)
    setState({
      body: editor.text,
      blocks: reconcileBlocks(editor.text, state.blocks),
    });

  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = { ...state, editor };
  });

  const actions = useMemo(() => {
    const findBlock = (id) =>
      latest.current.blocks.find((block) => block.id === id);

    /** Replaces the block `id` with `getBlocks(block)`, and returns the replacements. */
    function replaceBlock(id, getBlocks) {
      const block = findBlock(id);
      // A removed field can still send a blur event.
      if (!block) return [];
      const replacements = assignIds(getBlocks(block), id);
      const blocks = latest.current.blocks.flatMap((other) =>
        other === block ? replacements : other,
      );
      const body = serializeBlocks(blocks);
      if (body !== latest.current.body) latest.current.editor.changeText(body);
      latest.current = { ...latest.current, body, blocks };
      setState({ body, blocks });
      return replacements;
    }

    function focusInsertedBlock(replacements) {
      const insertedCount = Math.min(replacements.length - 1, PAGE_SIZE);
      if (insertedCount < 1) return;
      setVisibleCount((count) => count + insertedCount);
      setFocusRequestId(replacements[insertedCount].id);
    }

    return {
      changeText: (id, text) =>
        focusInsertedBlock(
          replaceBlock(id, (block) => applyBlockText(block, text)),
        ),
      setChecked: (id, isChecked) =>
        replaceBlock(id, (block) => [setBlockChecked(block, isChecked)]),
      addLineAfter(id) {
        if (findBlock(id).text === "") setFocusRequestId(id);
        else
          focusInsertedBlock(
            replaceBlock(id, (block) => [block, PENDING_BLOCK]),
          );
      },
      removeBlock(id) {
        const { blocks } = latest.current;
        const index = blocks.indexOf(findBlock(id));
        const neighbor = blocks[index - 1] ?? blocks[index + 1];
        replaceBlock(id, () => (neighbor ? [] : parseBlocks("")));
        setFocusRequestId(neighbor?.id ?? id);
      },
      /** Checklist lines typed into a text block become blocks here, and not under the cursor. */
      finishEditing(id) {
        replaceBlock(id, (block) =>
          isChecklistBlock(block) ? [block] : parseBlocks(block.text),
        );
        latest.current.editor.flush();
      },
      clearFocusRequest: () => setFocusRequestId(null),
      showNextPage: () => setVisibleCount((count) => count + PAGE_SIZE),
    };
  }, []);

  return { blocks: state.blocks, visibleCount, focusRequestId, actions };
}
