import { View } from "react-native";
import SectionLabel from "../common/SectionLabel";
import DueDateOptions from "./DueDateOptions";

export default function DueDateField({ dueDate, onChange }) {
  return (
    <View>
      <SectionLabel title="When" isCompact />
      <DueDateOptions dueDate={dueDate} onChange={onChange} />
    </View>
  );
}
