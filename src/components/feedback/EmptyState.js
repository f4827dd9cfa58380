import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import { createStyles } from "./EmptyState.styles";
import TideIllustration from "./TideIllustration";

/** `drawing` selects the `TideIllustration`, and `children` are the state's actions. */
export default function EmptyState({ drawing, title, message, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <TideIllustration drawing={drawing} />
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSubtle" style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
