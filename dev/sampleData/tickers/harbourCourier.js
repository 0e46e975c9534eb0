import { drawFinishStraight } from "../pictures/cyclingScenes.js";
import { drawHarbour } from "../pictures/nightScenes.js";

const DAY = 24 * 60;

export const HARBOUR_COURIER_TICKERS = [
  {
    title: "Council budget vote",
    startMinute: -345,
    entries: [
      {
        minute: -340,
        author: "tobias",
        headline: "A full public gallery",
        body: "The ferry subsidy and the library's opening hours are the two contested items.",
      },
      {
        minute: -190,
        author: "tobias",
        headline: "The night ferry stays",
        body: "The amendment passes by 21 votes to 18.",
      },
      {
        minute: -36,
        author: "tobias",
        body: "The sitting is suspended while the groups confer. We will be back for the final vote.",
      },
    ],
    stateChanges: [{ minute: -35, action: "pause" }],
  },
  {
    title: "Harbour lights festival",
    startMinute: DAY + 165,
    entries: [
      {
        minute: -20 * 60,
        author: "lea",
        headline: "A first look from the rehearsal",
        body: "Forty boats will sail in the parade. The best view is from the north pier.",
        picture: drawHarbour,
        imageAlt:
          "Three sailing boats strung with lights in front of the quay at dusk",
      },
    ],
  },
  {
    title: "Hill Classic, stage 2",
    startMinute: -DAY - 225,
    entries: [
      {
        minute: -DAY - 220,
        author: "jonas",
        body: "A flat day, but the crosswind on the dyke could split the field.",
      },
      {
        minute: -DAY - 60,
        author: "mara",
        headline: "Echelons on the dyke",
        body: "Only 24 riders made the front group.",
      },
      {
        minute: -DAY,
        author: "lea",
        headline: "Varga wins on the quay",
        body: "She opened her sprint at 200 metres and won by two lengths.",
        picture: drawFinishStraight,
        imageAlt:
          "A rider in yellow nears the finish line in front of a crowd and gabled houses",
      },
    ],
    stateChanges: [{ minute: -DAY + 30, action: "end" }],
  },
  {
    title: "Storm surge: the night as it happened",
    startMinute: -19 * DAY,
    entries: [
      {
        minute: -19 * DAY + 400,
        author: "priya",
        headline: "All clear",
        body: "The water peaked 30 cm below the top of the sea wall.",
      },
    ],
    stateChanges: [{ minute: -18 * DAY, action: "archive" }],
  },
];
