import { useTranslation } from "react-i18next";
import { translateError } from "@shared/i18n/translateError";
import { showErrorToast } from "@shared/libs/toast";

/** Returns a function that awaits a storage write, shows its failure, and resolves to whether it succeeded. */
export function useStorageWrite() {
  const { t } = useTranslation();

  return async function awaitWrite(writePromise) {
    try {
      await writePromise;
      return true;
    } catch {
      showErrorToast(translateError(t, "storage_failed"));
      return false;
    }
  };
}
