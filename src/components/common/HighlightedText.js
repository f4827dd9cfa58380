import { Text } from "react-native";
import { useStyles } from "../../theme/useStyles";
import AppText from "./AppText";
import { createStyles } from "./HighlightedText.styles";

/** `segments` is a list of `{ text, isMatch }`. */
export default function HighlightedText({ segments, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <AppText {...props}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} testID="search-match" style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
