import TitleField from "./TitleField";

const EMPTIED_MESSAGE = "It needs a title, so its last one is kept.";

/** A title that saves itself through `editor`, a `useTextEditor` result. */
export default function TitleEditorField({ editor, ...props }) {
  return (
    <TitleField
      title={editor.text}
      error={editor.isEmptied ? EMPTIED_MESSAGE : editor.errorMessage}
      onChange={editor.changeText}
      onBlur={editor.flush}
      {...props}
    />
  );
}
