import { useState } from "react";
import { View } from "react-native";
import { getLengthError, isBlank } from "../../domain/text";
import { showErrorToast } from "../../presentation/toast";
import { useStyles } from "../../theme/useStyles";
import AppTextInput from "../common/AppTextInput";
import Icon from "../common/Icon";
import IconButton from "../common/IconButton";
import { createStyles } from "./AskField.styles";

const MAX_QUESTION_LENGTH = 300;

export default function AskField({ placeholder, onAsk }) {
  const styles = useStyles(createStyles);
  const [question, setQuestion] = useState("");

  function submitQuestion() {
    if (isBlank(question)) return;
    const lengthError = getLengthError(question, MAX_QUESTION_LENGTH);
    if (lengthError) {
      showErrorToast(lengthError);
      return;
    }
    onAsk(question.trim());
    setQuestion("");
  }

  return (
    <View style={styles.field}>
      <Icon name="message-circle" size={16} color="textSubtle" />
      <AppTextInput
        label={placeholder}
        placeholder={placeholder}
        variant="caption"
        returnKeyType="send"
        value={question}
        onChangeText={setQuestion}
        onSubmitEditing={submitQuestion}
        style={styles.input}
      />
      {!isBlank(question) && (
        <IconButton
          label="Ask"
          icon="arrow-right"
          variant="plain"
          onPress={submitQuestion}
        />
      )}
    </View>
  );
}
