import { useState } from "react";

/** The unsaved values of a record that is being edited. */
export function useEditorForm<Values extends object>(getInitialValues: () => Values) {
  const [initialValues] = useState(getInitialValues);
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  return {
    values,
    hasSubmitted,
    isChanged: JSON.stringify(values) !== JSON.stringify(initialValues),
    updateValues: (changes: Partial<Values>) =>
      setValues((current) => ({ ...current, ...changes })),
    markSubmitted: () => setHasSubmitted(true),
  };
}
