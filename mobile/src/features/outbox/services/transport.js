import { ApiError } from "../../../shared/libs/apiRequest.js";
import {
  getChunkSizeAfterFailure,
  getChunkSizeAfterSuccess,
  INITIAL_CHUNK_BYTES,
} from "../utils/chunkSize.js";
import { PhotoMissingError } from "../utils/outboxErrors.js";

const LINK_ERROR_CODES = ["timeout", "network"];

/**
 * Carries out a plan one request at a time: the photo's chunks, then the write.
 * The sender plans again after each request, so a hold, an edit or a delete takes
 * effect in the middle of an upload.
 */
export function createTransport({ api, photoFiles, clock }) {
  let chunkBytes = INITIAL_CHUNK_BYTES;
  let upload = null;
  // The highest offset of the latest upload, across all of its attempts.
  let highWaterMark = { id: null, offset: 0 };
  // Creates stored during this launch that have not sent a request yet.
  const unsentEntryIds = new Set();

  // An offset of null is unknown, and is requested from the server.
  function getUpload({ item, photo }, isFirstRequest) {
    const id = `${item.localId}/${photo.sha256}`;
    if (upload?.id !== id) {
      const offset = isFirstRequest ? 0 : null;
      upload = { id, offset, bytes: null, imagePath: null };
    }
    return upload;
  }

  async function readPhoto({ fileName, byteLength }) {
    const bytes = await photoFiles.read(fileName).catch(() => null);
    if (bytes?.length !== byteLength) throw new PhotoMissingError(fileName);
    return bytes;
  }

  function requestOffset(plan, context) {
    const emptyRange = { offset: 0, chunk: new Uint8Array(0) };
    return api.uploadChunk(plan, emptyRange, context);
  }

  async function sendChunk(plan, { bytes, offset }, context) {
    // Not subarray: axios sends a typed array's whole underlying buffer.
    const chunk = bytes.slice(offset, offset + chunkBytes);
    const startedAt = clock.now();
    try {
      const response = await api.uploadChunk(plan, { offset, chunk }, context);
      if (response.offset <= offset) throw new ApiError("unexpected_response");
      // A short final chunk measures latency rather than throughput.
      if (chunk.length === chunkBytes) {
        const durationMs = clock.now() - startedAt;
        chunkBytes = getChunkSizeAfterSuccess(chunkBytes, durationMs);
      }
      return response;
    } catch (error) {
      if (LINK_ERROR_CODES.includes(error.code)) {
        chunkBytes = getChunkSizeAfterFailure(chunkBytes);
      }
      throw error;
    }
  }

  async function continueUpload(plan, current, context) {
    if (current.offset === null) return requestOffset(plan, context);
    current.bytes ??= await readPhoto(plan.photo);
    return sendChunk(plan, current, context);
  }

  async function writeWithPhoto(plan, { imagePath }, context) {
    const data = { ...plan.data, imagePath };
    return {
      entry: await api.writeEntry({ ...plan, data }, context),
      uploadedPhoto: { imagePath, fileName: plan.photo.fileName },
    };
  }

  function raiseHighWaterMark({ id, offset }) {
    const hasAdvanced =
      offset > (highWaterMark.id === id ? highWaterMark.offset : 0);
    if (hasAdvanced) highWaterMark = { id, offset };
    return hasAdvanced;
  }

  /** Resolves to `{ entry, uploadedPhoto }` after the write, or to `{ sentBytes, hasAdvanced }` before it. */
  async function sendNextRequest(plan, context) {
    const isFirstRequest = unsentEntryIds.delete(plan.item.entryId);
    if (!plan.photo) return { entry: await api.writeEntry(plan, context) };

    const current = getUpload(plan, isFirstRequest);
    if (current.imagePath) return writeWithPhoto(plan, current, context);

    const { offset, imagePath } = await continueUpload(plan, current, context);
    Object.assign(current, { offset, imagePath });
    return { sentBytes: offset, hasAdvanced: raiseHighWaterMark(current) };
  }

  return {
    sendNextRequest,
    /** Saves a round trip: the server has no bytes for a new entry. */
    registerNewEntry: (entryId) => unsentEntryIds.add(entryId),
    /** Makes the next attempt start from the server's offset. */
    resetUpload() {
      upload = null;
    },
  };
}
