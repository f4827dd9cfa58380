import { View } from "react-native";
import { getItemError } from "../../domain/item/itemRules";
import { applyDueDate } from "../../domain/planner/recurrence";
import { isBlank } from "../../domain/text";
import { ENERGY_COST_LABELS } from "../../presentation/itemText";
import { describeSchedule } from "../../presentation/offerText";
import { useDateFormat, useToday } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import CheckboxRow from "../common/CheckboxRow";
import Icon from "../common/Icon";
import IconButton from "../common/IconButton";
import DueDateField from "../item/DueDateField";
import EventFields from "../item/EventFields";
import ItemDescription from "../item/ItemDescription";
import NewItemDetails from "../item/NewItemDetails";
import TitleField from "../item/TitleField";
import { createStyles } from "./OfferEntryRow.styles";

/** One entry of an offer. An invalid selected entry keeps its editor open, to show the error. */
export default function OfferEntryRow({
  entry: { item, extractedItem, isSelected },
  energyCost,
  isEditing,
  onToggleEditor,
  onChange,
}) {
  const styles = useStyles(createStyles);
  const schedule = describeSchedule(item, useToday(), useDateFormat());
  const hasCostLabel = item.kind === "task" && energyCost !== "low";
  const description = [hasCostLabel && ENERGY_COST_LABELS[energyCost], schedule]
    .filter(Boolean)
    .join(" · ");
  const title = isBlank(item.title) ? extractedItem.title : item.title;
  const isExpanded = isEditing || (isSelected && getItemError(item) !== null);
  const updateItem = (changes) => onChange({ item: { ...item, ...changes } });

  return (
    <>
      <View style={styles.row}>
        <View style={styles.checkbox}>
          <CheckboxRow
            label={title}
            accessibilityHint={description}
            isChecked={isSelected}
            onChange={(isChecked) => onChange({ isSelected: isChecked })}
          >
            {hasCostLabel && (
              <ItemDescription
                item={{ ...item, energyCost }}
                description={description}
              />
            )}
            {!hasCostLabel && schedule && (
              <AppText variant="caption" color="textSubtle">
                {schedule}
              </AppText>
            )}
          </CheckboxRow>
        </View>
        <IconButton
          label={`Edit ${title}`}
          variant="plain"
          aria-expanded={isExpanded}
          onPress={onToggleEditor}
        >
          <Icon
            name={isExpanded ? "chevron-up" : "edit-2"}
            size={17}
            color="textSubtle"
          />
        </IconButton>
      </View>
      {isExpanded && (
        <View style={styles.editor}>
          <TitleField
            title={item.title}
            onChange={(nextTitle) => updateItem({ title: nextTitle })}
          />
          {item.kind === "task" ? (
            <DueDateField
              dueDate={item.dueDate}
              onChange={(dueDate) => updateItem(applyDueDate(item, dueDate))}
            />
          ) : (
            <EventFields event={item} onChange={updateItem} />
          )}
          <NewItemDetails item={item} onChange={updateItem} />
        </View>
      )}
    </>
  );
}
