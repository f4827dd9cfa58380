import { View } from "react-native";
import Group from "../common/Group";
import SectionLabel from "../common/SectionLabel";
import InfoRow from "../settings/InfoRow";

/** `rows` are props of `InfoRow`. Renders nothing without any. */
export default function InfoSection({ title, rows }) {
  if (rows.length === 0) return null;
  return (
    <View>
      {title && <SectionLabel title={title} isCompact />}
      <Group>
        {rows.map((row) => (
          <InfoRow key={row.title} {...row} />
        ))}
      </Group>
    </View>
  );
}
