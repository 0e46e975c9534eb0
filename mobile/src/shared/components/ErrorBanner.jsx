import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useAnnouncement } from "@shared/hooks/useAnnouncement";
import Banner from "./Banner";

export default function ErrorBanner({ message, ...bannerProps }) {
  useAnnouncement(message);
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
