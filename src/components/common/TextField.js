import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import AppTextInput from "./AppTextInput";
import FieldMessage from "./FieldMessage";
import { createStyles } from "./TextField.styles";

/** A framed input with its `error` below it. */
export default function TextField({ error, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <AppTextInput
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={[styles.input, error && styles.invalid]}
        {...props}
      />
      <FieldMessage message={error} />
    </View>
  );
}
