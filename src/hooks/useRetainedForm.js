import { useState } from "react";
import { useFormStore } from "../stores/formStore";

/** Form state whose edits outlive the component, until `clearEdits` is called. */
export function useRetainedForm(formKey, getInitialValues) {
  const [values, setValues] = useState(() => ({
    ...getInitialValues(),
    ...useFormStore.getState()[formKey],
  }));

  function updateValues(changes) {
    setValues((previous) => ({ ...previous, ...changes }));
    useFormStore.setState((forms) => ({
      [formKey]: { ...forms[formKey], ...changes },
    }));
  }

  const clearEdits = () => useFormStore.setState({ [formKey]: undefined });
  return { values, updateValues, clearEdits };
}
