const SNOOZE_ACTIONS = [{ name: "snooze", label: "Snooze until tomorrow" }];

/** The props that offer the optional `onSnooze` to a screen reader. */
export function getSnoozeActionProps(onSnooze) {
  return (
    onSnooze && {
      accessibilityActions: SNOOZE_ACTIONS,
      onAccessibilityAction: onSnooze,
    }
  );
}
