import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Banner from "./Banner";

export default function ErrorBanner(bannerProps) {
  return (
    <Banner role="alert" tone="danger" icon={TriangleAlert} {...bannerProps} />
  );
}
