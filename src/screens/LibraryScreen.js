import Screen from "../components/common/Screen";
import LibraryContent from "../components/library/LibraryContent";

export default function LibraryScreen() {
  return (
    <Screen title="Library" isTab>
      <LibraryContent />
    </Screen>
  );
}
