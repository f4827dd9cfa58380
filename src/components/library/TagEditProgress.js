import { View } from "react-native";
import { useTagEditStore } from "../../stores/tagEditStore";
import { useStyles } from "../../theme/useStyles";
import ProgressCard from "../feedback/ProgressCard";
import { createStyles } from "./TagEditProgress.styles";

/** Shown while a tag edit that needs several batches runs. */
export default function TagEditProgress() {
  const styles = useStyles(createStyles);
  const remainingCount = useTagEditStore((state) => state.remainingCount);
  if (remainingCount === null) return null;
  return (
    <View style={styles.container}>
      <ProgressCard
        message="Updating your tags…"
        detail={`${remainingCount.toLocaleString()} to go. You can keep using Lowtide.`}
      />
    </View>
  );
}
