import { useAnnouncement } from "@shared/hooks/useAnnouncement";
import Typography from "@shared/theme/Typography";

export default function FieldError({ message }) {
  useAnnouncement(message);

  return (
    <Typography role="alert" variant="label" color="danger">
      {message}
    </Typography>
  );
}
