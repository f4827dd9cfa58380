import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { parseAppLink } from "../domain/capture/appLinks";
import { useDraftAppender } from "../hooks/capture/useDraftAppender";
import { useReminderAction } from "../hooks/reminders/useReminderAction";
import { useServices } from "../hooks/useServices";
import { showErrorToast } from "../presentation/toast";
import { closeSheet, useSheetStore } from "../stores/sheetStore";

const RECORD_ROUTES = {
  item: { name: "Item", idParameter: "itemId" },
  note: { name: "Note", idParameter: "noteId" },
  canvas: { name: "CanvasEditor", idParameter: "canvasId" },
};

/** Routes shares, quick actions, links and notification responses. It renders nothing. */
export default function ExternalRequestRouter() {
  const { incomingShares, notificationScheduler } = useServices();
  const navigation = useNavigation();
  const appendText = useDraftAppender();

  function openRoute(name, params) {
    if (useSheetStore.getState().isOpen) closeSheet();
    navigation.navigate(name, params, { pop: true });
  }

  function openCapture(inputMode) {
    openRoute("Tabs", { screen: "Capture", params: { inputMode } });
  }

  function openRecord(target, recordId) {
    const { name, idParameter } = RECORD_ROUTES[target];
    openRoute(name, { [idParameter]: recordId });
  }

  function openLink(url) {
    const link = parseAppLink(url);
    if (link?.target === "capture") {
      appendText(link.text);
      openCapture("keyboard");
    } else if (link) {
      openRecord(link.target, link.recordId);
    }
  }

  const handleRequest = useEffectEvent((request) => {
    switch (request.type) {
      case "share":
        appendText(request.text, request.acknowledge);
        return openCapture("keyboard");
      case "unreadableShare":
        return showErrorToast(
          "That share had no text Lowtide can read. Copy the words and paste them instead.",
        );
      case "quickAction":
        return openCapture(
          request.actionId === "dictate" ? "dictation" : "keyboard",
        );
      case "link":
        return openLink(request.url);
    }
  });

  function openNotification({ kind, itemId }) {
    if (kind === "focus") openRoute("Focus", { taskId: itemId });
    else if (itemId) openRecord("item", itemId);
    else openRoute("Tabs", { screen: "Planner" });
  }

  const applyReminderAction = useReminderAction((itemId) =>
    openRecord("item", itemId),
  );
  const handleResponse = useEffectEvent((response) => {
    if (response.actionId !== "open") return applyReminderAction(response);
    response.acknowledge();
    return openNotification(response.notification);
  });

  useEffect(
    () =>
      incomingShares.subscribeToRequests((request) => handleRequest(request)),
    [incomingShares],
  );
  useEffect(
    () =>
      notificationScheduler.subscribeToResponses((response) =>
        handleResponse(response),
      ),
    [notificationScheduler],
  );
  return null;
}
