import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import FieldMessage from "../feedback/FieldMessage";
import AppTextInput from "./AppTextInput";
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
