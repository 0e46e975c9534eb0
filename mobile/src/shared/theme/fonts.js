import { loadAsync } from "expo-font";
import notoSansMedium from "../../../assets/fonts/NotoSans-Medium.ttf";
import notoSansRegular from "../../../assets/fonts/NotoSans-Regular.ttf";
import notoSansSemiBold from "../../../assets/fonts/NotoSans-SemiBold.ttf";
import { fonts } from "./tokens.json";

export function loadFonts() {
  return loadAsync({
    [fonts.regular]: notoSansRegular,
    [fonts.medium]: notoSansMedium,
    [fonts.semibold]: notoSansSemiBold,
  });
}
