import { useUpdateSettings } from "../../hooks/data/useUpdateSettings";
import { useSettingsStore } from "../../stores/settingsStore";
import Group from "../common/Group";
import SegmentedControl from "../common/SegmentedControl";
import ToggleRow from "../common/ToggleRow";
import SheetContent from "../sheet/SheetContent";

const TEXT_SIZES = {
  standard: "Standard",
  large: "Large",
  xlarge: "Extra Large",
};
const THEMES = { system: "System", light: "Light", dark: "Dark" };
const TOGGLES = [
  {
    field: "highContrast",
    title: "High Contrast",
    subtitle: "Stronger text and outlines",
  },
  {
    field: "reduceMotion",
    title: "Reduce Motion",
    subtitle: "No sliding or fading",
  },
  {
    field: "lowStimulation",
    title: "Low-stimulation",
    subtitle: "Muted colours, no badges",
    // The High Contrast palette takes precedence over the muted one.
    highContrastSubtitle: "No badges or motion",
  },
];

export default function DisplaySheet() {
  const settings = useSettingsStore();
  const updateSettings = useUpdateSettings();
  return (
    <SheetContent title="Display">
      <SegmentedControl
        label="Text size"
        options={TEXT_SIZES}
        value={settings.textSize}
        onChange={(textSize) => updateSettings({ textSize })}
      />
      <SegmentedControl
        label="Theme"
        options={THEMES}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
      <Group>
        {TOGGLES.map(
          ({ field, title, subtitle, highContrastSubtitle = subtitle }) => (
            <ToggleRow
              key={field}
              title={title}
              subtitle={settings.highContrast ? highContrastSubtitle : subtitle}
              isOn={settings[field]}
              onChange={(isOn) => updateSettings({ [field]: isOn })}
            />
          ),
        )}
      </Group>
    </SheetContent>
  );
}
