import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Ellipse, RadialGradient, Stop } from "react-native-svg";
import { colors, glowColors } from "@shared/theme/tokens.json";

// Coordinates are percentages of the screen.
const VARIANTS = {
  vivid: {
    backgroundColor: colors.black,
    ellipses: [
      { color: glowColors.red, opacity: 0.27, cx: -5, cy: 50, rx: 90, ry: 38 },
      { color: glowColors.plum, opacity: 0.75, cx: 92, cy: 12, rx: 70, ry: 30 },
      { color: glowColors.blue, opacity: 0.52, cx: 20, cy: 21, rx: 85, ry: 34 },
      { color: glowColors.rust, opacity: 0.52, cx: 98, cy: 83, rx: 95, ry: 38 },
    ],
  },
  faint: {
    backgroundColor: colors.screen,
    ellipses: [
      { color: glowColors.blue, opacity: 0.2, cx: 5, cy: 2, rx: 75, ry: 28 },
      {
        color: glowColors.rust,
        opacity: 0.17,
        cx: 100,
        cy: 10,
        rx: 65,
        ry: 26,
      },
    ],
  },
};

function Glow({ variant }) {
  const idPrefix = useId();
  const { backgroundColor, ellipses } = VARIANTS[variant];

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          {ellipses.map(({ color, opacity }, index) => (
            <RadialGradient key={color} id={`${idPrefix}${index}`}>
              <Stop offset="0" stopColor={color} stopOpacity={opacity} />
              <Stop
                offset="0.55"
                stopColor={color}
                stopOpacity={opacity * 0.4}
              />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {ellipses.map(({ color, cx, cy, rx, ry }, index) => (
          <Ellipse
            key={color}
            cx={cx}
            cy={cy}
            rx={rx}
            ry={ry}
            fill={`url(#${idPrefix}${index})`}
          />
        ))}
      </Svg>
    </View>
  );
}

export default memo(Glow);
