// Each step takes `(context, step)`. A fault with a duration ends by itself.
import {
  dropRequest,
  dropResponse,
  respondWithApiError,
  respondWithHtml,
  stallRequest,
} from "../support/networkFaults.js";

export function injectNetworkFault({ backend, editor, phone }, step) {
  // A request that arrives after its change was discarded is the documented
  // limit of the outbox, so the simulated network drops it.
  function deliverLater({ entryId, index }, deliver) {
    backend.clock.setTimeout(() => {
      if (index >= (editor.requestCountAtDiscard.get(entryId) ?? 0)) deliver();
    }, step.durationMs);
  }

  const faults = {
    lostRequest: dropRequest,
    lostResponse: dropResponse,
    serverError: respondWithApiError("internal_error"),
    captivePortal: respondWithHtml(200),
    lateRequest(request, deliver) {
      deliverLater(request, deliver);
      return stallRequest();
    },
    lateDuplicate(request, deliver) {
      deliverLater(request, deliver);
      return deliver();
    },
  };
  phone.network.injectFault(faults[step.networkFault]);
}

export function goOffline({ backend, phone }, { durationMs }) {
  phone.goOffline();
  backend.clock.setTimeout(phone.goOnline, durationMs);
}

export function moveToBackground({ backend, phone }, { durationMs }) {
  phone.outbox.setForeground(false);
  backend.clock.setTimeout(() => phone.outbox.setForeground(true), durationMs);
}

export async function expireSession({ backend, phone }, { durationMs }) {
  await backend.expireSessions(phone.user.id);
  backend.clock.setTimeout(() => backend.signInPhone(phone), durationMs);
}

export async function closeTicker({ backend, ticker }, { durationMs }) {
  await backend.changeTickerState(ticker.id, "pause");
  backend.clock.setTimeout(
    () => backend.changeTickerState(ticker.id, "resume"),
    durationMs,
  );
}

export function fillDisk({ backend, phone }, { durationMs }) {
  phone.storage.isDiskFull = true;
  backend.clock.setTimeout(() => {
    phone.storage.isDiskFull = false;
  }, durationMs);
}

export function killApp({ phone }, { stepCount }) {
  phone.process.killAfterSteps(stepCount);
}
