import { memo } from "react";
import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import AppTextInput from "../common/AppTextInput";
import Icon from "../common/Icon";
import IconButton from "../common/IconButton";
import { createStyles } from "./SearchField.styles";

function SearchField({
  value,
  onChange,
  placeholder,
  label = placeholder,
  style,
}) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" />
      <AppTextInput
        role="searchbox"
        label={label}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          label="Clear search"
          icon="x"
          variant="plain"
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}

export default memo(SearchField);
