import { useState } from "react";
import { View } from "react-native";
import { useSuggestionReview } from "../../hooks/organize/useSuggestionReview";
import { useIsAfterFirstFrame } from "../../hooks/useIsAfterFirstFrame";
import AppText from "../common/AppText";
import Button from "../common/Button";
import SuggestionCard from "./SuggestionCard";

function listDecisions({ suggestions, name, excludedIds }) {
  return suggestions.map((suggestion) => ({
    suggestion,
    tag: name,
    isAccepted: !excludedIds.includes(suggestion.id),
  }));
}

function listRejections({ suggestions, tag }) {
  return suggestions.map((suggestion) => ({
    suggestion,
    tag,
    isAccepted: false,
  }));
}

/** One card for each of `groups`, as `listSuggestionGroups` returns them. */
export default function SuggestionList({ groups, onAcceptAll }) {
  const reviewSuggestions = useSuggestionReview();
  // The user's changes to each group, by suggested tag: `{ name, excludedIds }`.
  const [editsByTag, setEditsByTag] = useState(new Map());
  const editedGroups = groups.map((group) => ({
    ...group,
    name: group.tag,
    excludedIds: [],
    ...editsByTag.get(group.tag),
  }));

  const isAfterFirstFrame = useIsAfterFirstFrame();
  // One card can fill the screen, so the others mount in the next frame.
  const mountedGroups = isAfterFirstFrame
    ? editedGroups
    : editedGroups.slice(0, 1);

  function editGroup({ tag }, changes) {
    setEditsByTag((edits) =>
      new Map(edits).set(tag, { ...edits.get(tag), ...changes }),
    );
  }

  function acceptAll() {
    reviewSuggestions(editedGroups.flatMap(listDecisions));
    onAcceptAll();
  }

  return (
    <>
      <View>
        <AppText role="heading" variant="heading">
          A few things that go together
        </AppText>
        <AppText variant="caption" color="textSubtle">
          Nothing changes unless you accept.
        </AppText>
      </View>
      {mountedGroups.map((group) => (
        <SuggestionCard
          key={group.tag}
          group={group}
          onEdit={(changes) => editGroup(group, changes)}
          onAccept={() => reviewSuggestions(listDecisions(group))}
          onReject={() => reviewSuggestions(listRejections(group))}
        />
      ))}
      {isAfterFirstFrame && groups.length > 1 && (
        <Button
          label="Accept all shown"
          icon="check"
          variant="link"
          onPress={acceptAll}
        />
      )}
    </>
  );
}
