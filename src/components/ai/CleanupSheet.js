import { View } from "react-native";
import { useCleanupReview } from "../../hooks/ai/useCleanupReview";
import { closeSheet, withSheetClosed } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ButtonRow from "../common/ButtonRow";
import SectionLabel from "../common/SectionLabel";
import SheetContent from "../sheet/SheetContent";
import AiRequestStatus from "./AiRequestStatus";
import { createStyles } from "./CleanupSheet.styles";

export default function CleanupSheet({ originalText, target }) {
  const styles = useStyles(createStyles);
  const { request, suggestion, acceptSuggestion, rejectSuggestion } =
    useCleanupReview(originalText, target);

  return (
    <SheetContent
      title="A tidier version?"
      subtitle="Nothing changes unless you accept."
    >
      {suggestion ? (
        <>
          <ButtonRow>
            <View style={styles.version}>
              <SectionLabel title="Yours" isCompact />
              <AppText>{originalText}</AppText>
            </View>
            <View style={[styles.version, styles.suggested]}>
              <SectionLabel title="Suggested" isCompact />
              <AppText>{suggestion.proposed}</AppText>
            </View>
          </ButtonRow>
          <ButtonRow>
            <Button
              label="Keep original"
              variant="secondary"
              onPress={withSheetClosed(rejectSuggestion)}
            />
            <Button
              label="Accept"
              onPress={withSheetClosed(acceptSuggestion)}
            />
          </ButtonRow>
        </>
      ) : (
        <AiRequestStatus
          request={request}
          waitingMessage="Tidying your words…"
          onCancel={closeSheet}
        />
      )}
    </SheetContent>
  );
}
