/** expo-intent-launcher. The user returns from the activity at once. */
export function createIntentLauncherStub() {
  return {
    ActivityAction: {
      REQUEST_SCHEDULE_EXACT_ALARM:
        "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
    },
    startActivityAsync: jest.fn(async () => ({ resultCode: 0 })),
  };
}
