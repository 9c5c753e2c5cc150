import { useState } from "react";

import { useLeaveGuard } from "./useLeaveGuard";

/** A record being edited, which is saved only on Save and asks before it is discarded. */
export function useEditorForm<Values extends object>(getInitialValues: () => Values) {
  const [initialValues] = useState(getInitialValues);
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  return {
    values,
    hasSubmitted,
    guard: useLeaveGuard(JSON.stringify(values) !== JSON.stringify(initialValues)),
    updateValues: (changes: Partial<Values>) =>
      setValues((current) => ({ ...current, ...changes })),
    markSubmitted: () => setHasSubmitted(true),
  };
}
