import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import { createStyles } from "./MicrophoneButton.styles";

export default function MicrophoneButton({ isListening, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <View>
      {isListening && <View style={[styles.ring, styles.outerRing]} />}
      {isListening && <View style={[styles.ring, styles.innerRing]} />}
      <Touchable
        aria-label={isListening ? "Stop dictating" : "Dictate"}
        onPress={onPress}
        style={[styles.button, isListening && styles.listening]}
      >
        <Icon
          name={isListening ? "square" : "mic"}
          size={isListening ? 16 : 21}
          color={isListening ? "onPrimary" : "text"}
        />
      </Touchable>
    </View>
  );
}
