import { useNavigation } from "@react-navigation/native";
import { isBlank } from "../../domain/text";
import Button from "../common/Button";
import EmptyState from "../feedback/EmptyState";

export default function LibraryEmptyState({ filter, onClearTag }) {
  const navigation = useNavigation();
  if (filter.tag !== null) {
    return (
      <EmptyState
        drawing="library"
        title="Nothing found."
        message={`Only #${filter.tag} was searched.`}
      >
        <Button
          label="Search all tags"
          variant="secondary"
          onPress={onClearTag}
        />
      </EmptyState>
    );
  }
  if (!isBlank(filter.query)) {
    return (
      <EmptyState
        drawing="library"
        title="Nothing found."
        message="Try another word, or just its start."
      >
        <Button
          label="Look in Recently deleted"
          variant="link"
          onPress={() => navigation.navigate("DeletedNotes")}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      drawing="library"
      title="No notes yet."
      message="Everything you capture will be here, ready to search."
    >
      <Button
        label="Capture a thought"
        icon="edit-3"
        onPress={() => navigation.navigate("Capture")}
      />
      <Button
        label="Import notes"
        icon="download"
        variant="link"
        onPress={() => navigation.navigate("Import")}
      />
    </EmptyState>
  );
}
