import { drawClimb, drawPeloton } from "../pictures/cyclingScenes.js";

// Every `minute` in the sample data is relative to the time at which it is loaded.
export const HILL_CLASSIC_STAGE_3 = {
  title: "Hill Classic, stage 3",
  startMinute: -210,
  entries: [
    {
      minute: -209,
      author: "tobias",
      headline: "Today: 164 km and three climbs",
      body: "Ines Varga starts in yellow, 18 seconds ahead of Noor Haddad. Route and road closures: https://example.org/hill-classic",
      isPinned: true,
    },
    {
      minute: -201,
      author: "lea",
      headline: "They're off",
      body: "132 riders roll out from the fish market under a clear sky.",
    },
    {
      minute: -184,
      author: "jonas",
      body: "Attack after attack on the coast road, and nothing sticks. They are averaging 46 km/h.",
    },
    {
      minute: -163,
      author: "jonas",
      headline: "Five go clear",
      body: "Lindqvist, Moreau, Tanaka, Brandt and Osei have 50 seconds. None of them threatens the overall lead.",
    },
    {
      minute: -140,
      author: "priya",
      headline: "The bunch settles in",
      body: "Time for bottles and rice cakes on the flat past Millbrook.",
      picture: drawPeloton,
      imageAlt:
        "The peloton passes a yellow rapeseed field below four wind turbines",
    },
    {
      minute: -118,
      author: "priya",
      headline: "Crash at the feed zone",
      body: "Six riders are down after a bag caught in a wheel. All are back on their bikes.",
    },
    {
      minute: -97,
      author: "jonas",
      headline: "First climb: Osei takes the points",
      body: "1. Osei, 10 points\n2. Tanaka, 6\n3. Moreau, 4",
    },
    {
      minute: -71,
      writtenMinute: -83,
      author: "mara",
      body: "No signal up on Beacon Hill, but plenty of cowbells. Some fans have camped here for two nights.",
    },
    {
      minute: -52,
      author: "priya",
      headline: "Puncture for Haddad",
      body: "A quick wheel change, and two teammates pace her back before the descent.",
    },
    {
      minute: -24,
      author: "jonas",
      headline: "Gap down to 40 seconds",
      body: "Three teams share the work at the front of the bunch.",
    },
    {
      minute: -12,
      author: "lea",
      body: "Light rain at the finish.",
      update: {
        minute: -11,
        body: "Light rain at the finish. The last corner is already wet.",
      },
    },
    {
      minute: -5,
      author: "mara",
      headline: "Haddad attacks on the last climb",
      picture: drawClimb,
      imageAlt:
        "A rider in red pulls away from two others on a steep road above pine forest",
    },
    {
      minute: -2,
      author: "jonas",
      body: "Twelve seconds already, with 4 km to go. Varga has no teammates left.",
    },
    {
      minute: -30,
      author: "mara",
      state: "draft",
      headline: "Stage report",
      body: "A day that began with five hopefuls on the coast road came down to the last ramp of Beacon Hill.",
    },
    {
      minute: -40,
      author: "jonas",
      state: "scheduled",
      dueMinute: 110,
      headline: "Podium ceremony at the square",
      body: "The jerseys are presented in front of the old customs house in ten minutes.",
    },
    {
      minute: -150,
      author: "lea",
      state: "draft",
      headline: "Road closures lifted",
      body: "The coast road is open again in both directions.",
      update: { minute: -105, state: "scheduled", dueMinute: -105 },
    },
  ],
  // "Road closures lifted" falls due during this pause, so it is missed.
  stateChanges: [
    { minute: -110, action: "pause" },
    { minute: -100, action: "resume" },
  ],
};
