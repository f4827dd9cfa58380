import LibraryContent from "../components/library/LibraryContent";
import Screen from "../components/screen/Screen";

export default function LibraryScreen() {
  return (
    <Screen title="Library" isTab>
      <LibraryContent />
    </Screen>
  );
}
