import ConfirmSheet from "./ConfirmSheet";

/** Asks before a field whose text cannot be saved is closed. */
export default function UnsavedTextSheet({ onConfirm, onCancel }) {
  return (
    <ConfirmSheet
      title="Leave without saving?"
      message="Your latest changes couldn’t be saved. If you leave now, the text goes back to how it was last saved."
      cancelLabel="Keep editing"
      confirmLabel="Leave"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
