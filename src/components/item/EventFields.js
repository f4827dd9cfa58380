import { useState } from "react";
import { View } from "react-native";
import { getTimeRangeError, moveRangeStart } from "../../domain/item/itemRules";
import { useStyles } from "../../theme/useStyles";
import Group from "../common/Group";
import FieldMessage from "../feedback/FieldMessage";
import DateTimeRow from "./DateTimeRow";
import { createStyles } from "./EventFields.styles";

export default function EventFields({ event, onChange }) {
  const styles = useStyles(createStyles);
  // `{ field, mode }` of the one open picker, or null.
  const [picker, setPicker] = useState(null);
  const error = getTimeRangeError(event);

  function getPickerProps(field) {
    return {
      pickerMode: picker?.field === field ? picker.mode : null,
      onChangePickerMode: (mode) => setPicker(mode && { field, mode }),
    };
  }

  return (
    <View style={styles.container}>
      <Group>
        <DateTimeRow
          label="Starts"
          instant={event.start}
          onChange={(start) => onChange(moveRangeStart(event, start))}
          {...getPickerProps("start")}
        />
        <DateTimeRow
          label="Ends"
          instant={event.end}
          isInvalid={Boolean(error)}
          onChange={(end) => onChange({ start: event.start, end })}
          {...getPickerProps("end")}
        />
      </Group>
      <FieldMessage message={error} />
    </View>
  );
}
