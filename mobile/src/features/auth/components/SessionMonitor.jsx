import { useSignInPrompt } from "../hooks/useSignInPrompt";
import { useAccountQuery } from "../services/useAccountQuery";

/** Keeps the signed-in account fresh on every screen, and prompts when its session expires. */
export default function SessionMonitor({ openSignIn }) {
  useAccountQuery();
  useSignInPrompt(openSignIn);
  return null;
}
