import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import Button from "../common/Button";
import { createStyles } from "./Board.styles";

export default function BackToIdeasButton({ boardRef }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.centeredOverlay}>
      <Button
        label="Back to my ideas"
        icon="crosshair"
        variant="secondary"
        onPress={() => boardRef.current.showNearestNode()}
      />
    </View>
  );
}
