import { PHOTO_MAX_EDGE_PX } from "@scenewire/contract/limits";

/**
 * Returns the size scaled down to PHOTO_MAX_EDGE_PX, as two positive integers. Given only one side,
 * the manipulator would enlarge a small photo and could round the other side to 0.
 */
export function getUploadSize({ width, height }) {
  const scale = Math.min(1, PHOTO_MAX_EDGE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
