import { screen } from "@testing-library/react-native";
import { createFakeNotificationScheduler } from "../../dev/fakeNotificationScheduler";
import { setFakeState } from "../../dev/fakeStates";
import { advanceTime, renderApp } from "../renderApp";
import { pressButton, pressByRole, typeText } from "../userActions";

async function typeDraft(text) {
  const notificationScheduler = createFakeNotificationScheduler();
  await renderApp({ services: { notificationScheduler } });
  await typeText("New note", text);
  await advanceTime(200);
  return notificationScheduler;
}

test("accepting the offer for “remind me” schedules a reminder", async () => {
  const scheduler = await typeDraft(
    "remind me to move the laundry in 20 minutes",
  );

  await pressByRole("checkbox", "Remind me today, 10:01");
  await pressButton("Save");

  expect(await scheduler.listNotifications()).toMatchObject([
    { fireAt: new Date(2027, 0, 11, 10, 1).getTime() },
  ]);
});

test("Capture says when an accepted reminder cannot be shown", async () => {
  setFakeState("notifications", "denied");
  await typeDraft("remind me to call tomorrow");

  await pressByRole("checkbox", /^Remind me/);

  expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
});
