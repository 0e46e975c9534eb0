import { HARBOUR_COURIER_TICKERS } from "./tickers/harbourCourier.js";
import { HILL_CLASSIC_STAGE_3 } from "./tickers/hillClassic.js";
import { RIVERSIDE_TICKERS } from "./tickers/riverside.js";

export const SAMPLE_PASSWORD = "harbour-lights";

export const SAMPLE_USERS = {
  mara: {
    email: "mara@example.org",
    displayName: "Mara Klein",
    description: "editor, desk and admin in three workspaces",
  },
  jonas: {
    email: "jonas@example.org",
    displayName: "Jonas Berg",
    description: "admin of the Harbour Courier",
  },
  lea: {
    email: "lea@example.org",
    displayName: "Lea Roux",
    locale: "fr",
    description: "editor, in French",
  },
  tobias: {
    email: "tobias@example.org",
    displayName: "Tobias Adler",
    locale: "de",
    description: "desk, in German",
  },
  priya: {
    email: "priya@example.org",
    displayName: "Priya Nair",
    mfaEnabled: true,
    description: "editor with two-factor",
  },
  sam: {
    email: "sam@example.org",
    displayName: "Sam Okafor",
    description: "editor whose workspace is empty",
  },
};

export const SAMPLE_WORKSPACES = [
  {
    name: "Harbour Courier",
    roles: {
      mara: "editor",
      jonas: "admin",
      lea: "editor",
      tobias: "desk",
      priya: "editor",
    },
    tickers: [HILL_CLASSIC_STAGE_3, ...HARBOUR_COURIER_TICKERS],
  },
  {
    name: "Riverside FC",
    roles: { mara: "desk", tobias: "admin", priya: "editor" },
    tickers: RIVERSIDE_TICKERS,
  },
  {
    name: "Seaside Marathon",
    roles: { mara: "admin", sam: "editor" },
    tickers: [],
  },
];
