import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import { createStyles } from "../backup/backupStyles";
import AppText from "../common/AppText";
import Banner from "../feedback/Banner";
import ScreenFooter from "../screen/ScreenFooter";
import ScreenScrollView from "../screen/ScreenScrollView";

/** One step of an import. `notice` is the props of a `Banner`, and `actions` stay in view. */
export default function ImportStep({
  notice,
  title,
  message,
  actions,
  children,
}) {
  const styles = useStyles(createStyles);
  return (
    <>
      {/* The key scrolls to the top for each notice. */}
      <ScreenScrollView key={notice?.message}>
        <View style={styles.stack}>
          {notice && <Banner {...notice} />}
          {title && (
            <View style={styles.textBlock}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              <AppText color="textSubtle">{message}</AppText>
            </View>
          )}
          {children}
        </View>
      </ScreenScrollView>
      <ScreenFooter>{actions}</ScreenFooter>
    </>
  );
}
