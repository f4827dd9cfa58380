import { RETENTION_DAYS } from "../domain/note/noteRules";

/** The privacy policy. docs/privacy.md is its published form, and must say the same. */
export const PRIVACY_SECTIONS = [
  {
    title: "On this phone",
    rows: [
      {
        icon: "lock",
        title: "Your words stay with you",
        detail:
          "There is no account, no advertising and no tracking, and we collect nothing. Your notes, planner and canvases are stored in the app, protected by your phone’s own encryption.",
      },
      {
        icon: "mic",
        title: "Dictation and AI run here",
        detail:
          "Audio is never stored or sent anywhere. On Android, you can ask the system to download its speech model.",
      },
      {
        icon: "file-text",
        title: "So does the error log",
        detail:
          "It holds the codes of the latest errors and none of your words. It leaves this phone only if you share it.",
      },
    ],
  },
  {
    title: "Only if you choose",
    rows: [
      {
        icon: "cloud",
        title: "Sync uses your own cloud",
        detail:
          "Your notes, planner and canvases are also stored in a private folder of your iCloud or Google Drive, which we never see. Lowtide remembers which account that is. After you turn sync off, the copies stay until you remove them in Settings.",
      },
      {
        icon: "calendar",
        title: "Your calendar is read, and can be written to",
        detail:
          "Planner shows the events of the calendar you connect. With Add my items on, your events’ titles and times are written to it, so its provider and anyone you share it with can see them.",
      },
      {
        icon: "bell",
        title: "Reminders show their title",
        detail:
          "So does the morning summary, if you turn it on. That includes the lock screen and a paired watch, unless you hide previews in your phone’s settings.",
      },
      {
        icon: "share",
        title: "Exports are plain text",
        detail:
          "A backup, an export or a shared note isn’t encrypted, and goes wherever you send it. Lowtide deletes its own copy of the file when it’s next used after an hour.",
      },
      {
        icon: "smartphone",
        title: "Phone backups include notes",
        detail:
          "If this phone’s own backup is on, your notes come with you to a new phone. Android backs up to 25 MB for each app.",
      },
    ],
  },
  {
    title: "Deleting",
    rows: [
      {
        icon: "trash-2",
        title: `Deleted words wait ${RETENTION_DAYS} days`,
        detail:
          "Recently deleted and a note’s earlier versions keep them, and then they are erased. So does the file that a repair sets aside. A note remembers the names of tags you removed from it until it is erased. Delete now skips the wait. Its words then leave the search index in the background, which carries on next time if you close Lowtide first.",
      },
      {
        icon: "x-circle",
        title: "Removing the app removes its data",
        detail:
          "Copies in your cloud, calendar, exports and phone backups are yours to delete.",
      },
    ],
  },
];
