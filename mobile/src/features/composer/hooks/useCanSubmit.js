import { useWatch } from "react-hook-form";
import { useStore } from "zustand";
import { selectHasPhoto } from "../store/createComposer";
import { canSubmitValues } from "../utils/composerValues";

export function useCanSubmit(composer) {
  const values = useWatch({ control: composer.form.control });
  return canSubmitValues(values, useStore(composer.store, selectHasPhoto));
}
