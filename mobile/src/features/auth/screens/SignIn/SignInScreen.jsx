import Glow from "@shared/components/Glow";
import Screen from "@shared/components/Screen";
import { useSession } from "../../hooks/useSession";
import CodeStep from "./components/CodeStep";
import CredentialsStep from "./components/CredentialsStep";
import { useSignIn } from "./useSignIn";

export default function SignInScreen({ navigation }) {
  const expiredUser = useSession((state) => state.user);
  const { challenge, credentialsMutation, codeMutation, cancelChallenge } =
    useSignIn();

  return (
    <Screen background={<Glow variant="vivid" />}>
      {challenge ? (
        <CodeStep
          credentials={challenge.credentials}
          credentialsMutation={credentialsMutation}
          codeMutation={codeMutation}
          onBack={cancelChallenge}
        />
      ) : (
        <CredentialsStep
          expiredUser={expiredUser}
          mutation={credentialsMutation}
          onPostpone={navigation.goBack}
        />
      )}
    </Screen>
  );
}
