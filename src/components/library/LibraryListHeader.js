import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { useAi } from "../../hooks/ai/useAi";
import { useStyles } from "../../theme/useStyles";
import AskField from "../ai/AskField";
import { createStyles } from "./LibraryList.styles";
import SyncPausedLine from "./SyncPausedLine";

function LibraryListHeader({ canAsk }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { isEnabled: isAiEnabled } = useAi();
  return (
    <>
      <SyncPausedLine />
      {canAsk && isAiEnabled && (
        <View style={styles.askField}>
          <AskField
            placeholder="Ask your notes"
            onAsk={(question) => navigation.navigate("Ask", { question })}
          />
        </View>
      )}
    </>
  );
}

export default memo(LibraryListHeader);
