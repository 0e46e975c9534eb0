// The app's theme and the dashboard's style sheet each define this many gradients.
const AVATAR_COLOR_COUNT = 6;

/** Returns the initials and the colour that `name` has in both the app and the dashboard. */
export function describeAvatar(name) {
  const initials = name.split(/\s+/, 2).map((word) => Array.from(word)[0]);
  const checksum = Array.from(name).reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return {
    initials: initials.join("").toUpperCase(),
    colorIndex: checksum % AVATAR_COLOR_COUNT,
  };
}
