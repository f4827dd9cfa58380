import { screen } from "@testing-library/react-native";
import { createFakeNotificationScheduler } from "../../dev/fakeNotificationScheduler";
import { setFakeState } from "../../dev/fakeStates";
import { createTask } from "../fixtures";
import { advanceTime, renderApp, TODAY } from "../renderApp";
import { openTab, pressButton, pressByRole, typeText } from "../userActions";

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

describe("the question after the first timed item", () => {
  async function saveDraft(text) {
    await typeText("New note", text);
    await advanceTime(200);
    await pressByRole("checkbox", /^(Also a|Remind me)/);
    await pressButton("Save");
  }

  async function answerQuestion(answer) {
    const scheduler = await typeDraft("");
    await saveDraft("Dentist appointment tomorrow at 3pm");
    await pressButton(answer);
    return async () =>
      (await scheduler.listNotifications()).map(({ kind }) => kind);
  }

  test("Yes gives the saved appointment its reminder", async () => {
    const listKinds = await answerQuestion("Yes, always");

    expect(await listKinds()).toEqual(["event"]);
  });

  test("after Yes, an appointment reminds with two taps", async () => {
    const listKinds = await answerQuestion("Yes, always");

    await saveDraft("Doctor appointment on Friday at 10am");

    expect(await listKinds()).toEqual(["event", "event"]);
  });

  test("Yes also covers a timed item from before a restart", async () => {
    const { restartApp, services } = await renderApp();
    await saveDraft("Dentist appointment tomorrow at 3pm");
    await restartApp();
    await saveDraft("call the vet tomorrow at 4pm");

    await pressButton("Yes, always");

    expect(
      await services.notificationScheduler.listNotifications(),
    ).toMatchObject([{ kind: "event" }, { kind: "task" }]);
  });

  test("is not asked again", async () => {
    await answerQuestion("Only when I ask");

    await saveDraft("Doctor appointment on Friday at 10am");

    expect(screen.queryByText(/^Want a reminder/)).not.toBeOnTheScreen();
  });

  test("after No, only an explicit request reminds", async () => {
    const listKinds = await answerQuestion("Only when I ask");

    await saveDraft("call the vet tomorrow at 4pm");
    await saveDraft("remind me to call the bank tomorrow at 5pm");

    expect(await listKinds()).toEqual(["task"]);
  });
});

test("Planner asks for the permission that an imported reminder needs", async () => {
  const { services } = await renderApp({
    seed: (transaction) =>
      createTask(transaction, "pills", {
        dueDate: TODAY,
        reminderTime: "20:00",
      }),
  });
  await openTab("Planner");

  await pressButton("Allow");

  expect(await services.notificationScheduler.getPermission()).toBe("granted");
  expect(screen.queryByRole("button", { name: "Allow" })).toBeNull();
});
