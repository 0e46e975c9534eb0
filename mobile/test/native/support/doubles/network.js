// Stands in for the native halves of XMLHttpRequest, WebSocket and NetInfo. Their JavaScript halves
// are the real ones, so a request body is converted as it is on a phone.
import { Buffer } from "node:buffer";
import { DeviceEventEmitter, NativeModules, Platform } from "react-native";

const socketsById = new Map();
let lastRequestId = 0;

export const network = {
  isConnected: true,

  install() {
    NativeModules.Networking.sendRequest =
      Platform.OS === "ios" ? sendIosRequest : sendAndroidRequest;
    Object.assign(NativeModules.WebSocketModule, {
      connect: connectSocket,
      send: (message, id) => socketsById.get(id).send(message),
      close: (_code, _reason, id) => closeOpenSocket(socketsById.get(id)),
    });
    NativeModules.RNCNetInfo.getCurrentState = async () => getNetInfoState();
    NativeModules.FileReaderModule = {};

    // The Jest preset skips React Native's network globals. Expo's URL classes replace two of them.
    const { URL, URLSearchParams } = globalThis;
    require("react-native/Libraries/Core/setUpXHR");
    Object.assign(globalThis, { URL, URLSearchParams });
    globalThis.fetch = fetchFromLoopback;
  },

  reset() {
    this.requestedUrls = [];
    this.setConnected(true);
  },

  setConnected(isConnected) {
    this.isConnected = isConnected;
    DeviceEventEmitter.emit(
      "netInfo.networkStatusDidChange",
      getNetInfoState(),
    );
    if (!isConnected) {
      socketsById.forEach((socket) => socket.terminate());
    }
  },
};

function getNetInfoState() {
  const { isConnected } = network;
  return {
    type: isConnected ? "cellular" : "none",
    isConnected,
    // iOS reports no reachability, which makes NetInfo send its own probe.
    ...(Platform.OS === "android" && { isInternetReachable: isConnected }),
  };
}

function assertReachable(url) {
  network.requestedUrls.push(url);
  if (!network.isConnected || !/^(http|ws):\/\/127\.0\.0\.1:/.test(url)) {
    throw new Error(`Network request to ${url} failed`);
  }
}

async function fetchFromLoopback(url, { method, headers, body } = {}) {
  assertReachable(url);
  return nodeRuntime.fetch(url, { method, headers, body });
}

function sendIosRequest(request, onCreated) {
  lastRequestId += 1;
  onCreated(lastRequestId);
  sendRequest(lastRequestId, request);
}

function sendAndroidRequest(method, url, id, headers, data) {
  sendRequest(id, { method, url, headers, data });
}

async function sendRequest(id, { method, url, headers, data }) {
  const emit = (event, ...values) =>
    DeviceEventEmitter.emit(event, [id, ...values]);
  try {
    const body =
      data.base64 === undefined
        ? data.string
        : Buffer.from(data.base64, "base64");
    const response = await fetchFromLoopback(url, { method, headers, body });
    const text = await response.text();
    emit(
      "didReceiveNetworkResponse",
      response.status,
      Object.fromEntries(response.headers),
      url,
    );
    emit("didReceiveNetworkData", text);
    emit("didCompleteNetworkResponse", null, false);
  } catch (error) {
    emit("didCompleteNetworkResponse", error.message, false);
  }
}

async function connectSocket(url, _protocols, _options, id) {
  const emit = (event, fields) =>
    DeviceEventEmitter.emit(event, { id, ...fields });
  const emitFailure = ({ message }) => emit("websocketFailed", { message });
  try {
    const { WebSocket } = await nodeRuntime.importPackage("ws");
    assertReachable(url);
    const socket = new WebSocket(url)
      .on("open", () => emit("websocketOpen"))
      .on("message", (data) =>
        emit("websocketMessage", { type: "text", data: String(data) }),
      )
      .on("close", (code) => emit("websocketClosed", { code }))
      .on("error", emitFailure);
    socketsById.set(id, socket);
  } catch (error) {
    emitFailure(error);
  }
}

// As on Android, closing a socket that is still connecting does nothing.
function closeOpenSocket(socket) {
  if (socket && socket.readyState === socket.OPEN) {
    socket.close();
  }
}
