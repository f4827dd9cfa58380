import { hasChanges, hasSkippedRecords } from "../domain/import/importSummary";
import { ValidationError } from "../domain/ValidationError";
import { isDiskFullError } from "./describeWriteError";
import { formatCount } from "./formatCount";

const NO_BREAK_SPACE = "\u00A0";

// Each category's singular and plural, in the order shown.
const NOUNS = {
  note: ["note", "notes"],
  task: ["task", "tasks"],
  subtask: ["step", "steps"],
  event: ["event", "events"],
  canvas: ["canvas", "canvases"],
  canvasNode: ["idea", "ideas"],
  canvasLink: ["link", "links"],
  tag: ["tag", "tags"],
  deletedNote: ["recently deleted note", "recently deleted notes"],
  deletedCanvas: ["recently deleted canvas", "recently deleted canvases"],
  record: ["entry", "entries"],
};

const ACTION_ROWS = {
  add: { icon: "plus", planned: "Will add", finished: "Added" },
  restore: {
    icon: "rotate-ccw",
    planned: "Will bring back",
    finished: "Brought back",
    reason: "that you had deleted",
  },
  update: {
    icon: "edit-3",
    planned: "Will update",
    finished: "Updated",
    reason: "with newer changes",
  },
  keepBoth: {
    icon: "copy",
    planned: "Will keep both versions",
    finished: "Kept both versions",
    reason: "edited in two places",
  },
  softDelete: {
    icon: "trash-2",
    planned: "Will move to Recently deleted",
    finished: "Moved to Recently deleted",
    reason: "that the backup has as deleted",
  },
  unchanged: {
    icon: "check",
    planned: "Already up to date",
    finished: "Already up to date",
  },
  corrupt: {
    icon: "alert-circle",
    planned: "Will skip",
    finished: "Skipped",
    reason: "that Lowtide can’t read",
  },
  newerFormat: {
    icon: "alert-circle",
    planned: "Will skip for now",
    finished: "Skipped for now",
    reason: "from a newer Lowtide. Update the app, then import again.",
  },
};

const FAILURE_MESSAGES = {
  export:
    "Couldn’t share the file. Your notes are safe. Check that this phone has some free storage, then try again.",
  preview:
    "Couldn’t open that file. If it’s in the cloud, download it to this phone. Check that there’s some free storage, then choose it again.",
  import:
    "The import stopped early. Nothing is lost, and trying again carries on where it stopped.",
  importOnFullDisk:
    "The import stopped, because this phone is out of storage. Nothing is lost. Free some space, then try again.",
};

function describeCounts(counts) {
  return Object.entries(NOUNS)
    .filter(([category]) => category in counts)
    .map(([category, nouns]) => formatCount(counts[category], ...nouns))
    .map((phrase) => phrase.replace(" ", NO_BREAK_SPACE))
    .join(", ");
}

export function listSummaryRows(summary, isFinished) {
  return Object.entries(ACTION_ROWS)
    .filter(([action]) => action in summary)
    .map(([action, { icon, planned, finished, reason }]) => {
      const counts = describeCounts(summary[action]);
      return {
        icon,
        title: isFinished ? finished : planned,
        detail: reason ? `${counts} ${reason}` : counts,
      };
    });
}

function describeCanvasResult(summary) {
  if (!hasChanges(summary))
    return {
      title: "Nothing new.",
      message: "All of this was imported before.",
    };
  const { note, canvas } = summary.add;
  if (!note)
    return canvas > 1
      ? { title: "Canvases imported.", message: "Find them in the Canvas tab." }
      : { title: "Canvas imported.", message: "Find it in the Canvas tab." };
  return {
    title: "Imported.",
    message: "Find notes in Library, and canvases in the Canvas tab.",
  };
}

export function describeImportResult(summary, { overview }) {
  if (overview?.canvasCount > 0) return describeCanvasResult(summary);
  if (hasChanges(summary)) {
    return {
      title: overview ? "Notes imported." : "Backup imported.",
      message: overview
        ? "Find them in Library, under their own dates."
        : "Here is what changed.",
    };
  }
  if (hasSkippedRecords(summary)) {
    return {
      title: "Nothing imported.",
      message: "Lowtide found nothing new that it can read.",
    };
  }
  return {
    title: "Nothing new.",
    message: overview
      ? "These notes are here already, or were imported before."
      : "This phone already has all of it.",
  };
}

/** `operation` is "export", "preview" or "import". */
export function describeBackupError(operation, error) {
  if (error instanceof ValidationError) return error.message;
  if (operation === "import" && isDiskFullError(error)) {
    return FAILURE_MESSAGES.importOnFullDisk;
  }
  return FAILURE_MESSAGES[operation];
}
