import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useServices } from "@shared/hooks/useServices";
import { submitCredentials, submitMfaCode } from "../../services/authApi";

/** The two steps of sign-in. `challenge` is set during the code step. */
export function useSignIn() {
  const { api, session } = useServices();
  const [challenge, setChallenge] = useState(null);

  const credentialsMutation = useMutation({
    async mutationFn(credentials) {
      const { token, challengeId } = await submitCredentials(api, credentials);
      // The credentials are kept because a new code is requested by submitting them again.
      if (challengeId) setChallenge({ challengeId, credentials });
      else await session.signIn(token);
    },
  });

  const codeMutation = useMutation({
    async mutationFn(code) {
      const { token } = await submitMfaCode(api, {
        challengeId: challenge.challengeId,
        code,
      });
      await session.signIn(token);
    },
  });

  function cancelChallenge() {
    credentialsMutation.reset();
    codeMutation.reset();
    setChallenge(null);
  }

  return { challenge, credentialsMutation, codeMutation, cancelChallenge };
}
