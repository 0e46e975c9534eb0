import axios from "axios";
import { systemClock } from "../../../src/shared/libs/systemClock.js";
import { createTestPhone } from "./testPhone.js";

/** Launches a test phone that uses real time, and real HTTP to the server at `getUrl()`. */
export async function launchHttpPhone({ getUrl, user, token }) {
  const httpAdapter = axios.getAdapter("http");
  const phone = createTestPhone({
    clock: systemClock,
    deliverRequest: ({ config }) =>
      httpAdapter({ ...config, baseURL: getUrl(), proxy: false }),
    user,
    token,
  });
  await phone.launch();
  return phone;
}

/** Resolves once the state of the zustand `store` satisfies `predicate`. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState() {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve();
    }
    checkState();
  });
}
