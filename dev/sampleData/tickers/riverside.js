import { drawStadium } from "../pictures/nightScenes.js";

export const RIVERSIDE_TICKERS = [
  {
    title: "Cup semi-final: Riverside v Northgate",
    startMinute: -60,
    entries: [
      {
        minute: -45,
        author: "priya",
        headline: "Kick-off",
        body: "Sold out: 8,412 at Mill Lane tonight.",
        picture: drawStadium,
        imageAlt: "Two teams on a floodlit pitch in front of a full stand",
      },
      {
        minute: -31,
        author: "tobias",
        body: "14' Northgate hit the post from a corner. A let-off.",
      },
      {
        minute: -8,
        author: "priya",
        headline: "GOAL! Riverside 1, Northgate 0",
        body: "37' Diallo cuts in from the left and curls it into the far corner.",
      },
    ],
  },
  {
    title: "League: Eastfield v Riverside",
    startMinute: 4 * 24 * 60,
    entries: [],
  },
];
