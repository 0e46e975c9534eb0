import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import Banner from "./Banner";

export default function ErrorBanner({ message, ...bannerProps }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Banner
      role="alert"
      tone="danger"
      icon={TriangleAlert}
      message={message}
      {...bannerProps}
    />
  );
}
