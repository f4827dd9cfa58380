import { useRef } from "react";
import { ScrollView } from "react-native";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import { createStyles } from "./Composer.styles";

/** The draft while dictating, scrolled to its end. Words that may still change are lighter. */
export default function LiveTranscript({ body, interimText }) {
  const styles = useStyles(createStyles);
  const scrollRef = useRef(null);
  const interimStart =
    body.length - (body.endsWith(interimText) ? interimText.length : 0);
  return (
    <ScrollView
      ref={scrollRef}
      nestedScrollEnabled

      onContentSizeChange={() =>
        scrollRef.current.scrollToEnd({ animated: false })
      }
      style={styles.input}
    >
      <AppText variant="editor">
        {body.slice(0, interimStart)}
        <AppText variant="editor" color="textSubtle">
          {body === "" ? "Go ahead, I’m listening." : body.slice(interimStart)}
        </AppText>
      </AppText>
    </ScrollView>
  );
}
