import { useState } from "react";
import { View } from "react-native";
import { useSuggestionReview } from "../../hooks/organize/useSuggestionReview";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ProposalCard from "./ProposalCard";

export default function ProposalList({ proposals, onAcceptAll }) {
  const reviewSuggestions = useSuggestionReview();
  // The user's changes to each proposal, by key: `{ tag, excludedIds }`.
  const [editsByKey, setEditsByKey] = useState({});
  const editedProposals = proposals.map((proposal) => ({
    excludedIds: [],
    ...proposal,
    ...editsByKey[proposal.key],
  }));

  function listAcceptances({ suggestions, tag, excludedIds }) {
    return suggestions.map((suggestion) => ({
      suggestion,
      tag: excludedIds.includes(suggestion.id) ? null : tag,
    }));
  }

  function acceptAll() {
    reviewSuggestions(editedProposals.flatMap(listAcceptances));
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
      {editedProposals.map((proposal) => (
        <ProposalCard
          key={proposal.key}
          proposal={proposal}
          onEdit={(changes) =>
            setEditsByKey((edits) => ({
              ...edits,
              [proposal.key]: { ...edits[proposal.key], ...changes },
            }))
          }
          onAccept={() => reviewSuggestions(listAcceptances(proposal))}
          onReject={() =>
            reviewSuggestions(
              proposal.suggestions.map((suggestion) => ({
                suggestion,
                tag: null,
              })),
            )
          }
        />
      ))}
      {proposals.length > 1 && (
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
