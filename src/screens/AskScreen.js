import { useState } from "react";
import Answer from "../components/ai/Answer";
import AskField from "../components/ai/AskField";
import AppText from "../components/common/AppText";
import Screen from "../components/screen/Screen";
import ScreenScrollView from "../components/screen/ScreenScrollView";
import { useStyles } from "../theme/useStyles";
import { createStyles } from "./AskScreen.styles";

export default function AskScreen({ navigation, route }) {
  const styles = useStyles(createStyles);
  const { question } = route.params;
  const [askCount, setAskCount] = useState(1);

  function askQuestion(nextQuestion) {
    if (nextQuestion === question) setAskCount(askCount + 1);
    else navigation.setParams({ question: nextQuestion });
  }

  return (
    <Screen title="Ask">
      <ScreenScrollView contentContainerStyle={styles.content}>
        <AppText role="heading" variant="heading">
          {question}
        </AppText>
        <Answer
          key={`${askCount} ${question}`}
          question={question}
          onCancel={() => navigation.goBack()}
        />
        <AskField placeholder="Ask something else" onAsk={askQuestion} />
      </ScreenScrollView>
    </Screen>
  );
}
