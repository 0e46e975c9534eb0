import { createFormControl } from "react-hook-form";
import { createStore } from "zustand/vanilla";
import { createSerialExecutor } from "../../../shared/libs/serialExecutor.js";
import { getEntryPhoto } from "../../photos/utils/getEntryPhoto.js";
import {
  canSubmitValues,
  EMPTY_VALUES,
  findInsertedText,
} from "../utils/composerValues.js";

/** The value of `photo` while an edit leaves the entry's photo as it is. */
export const UNCHANGED_PHOTO = "unchanged";

export function selectHasPhoto({ photo, photoPromise }) {
  return Boolean(photo ?? photoPromise);
}

/**
 * What one user is writing in one ticker. Every change is saved to `record`, and submitted
 * text leaves the form only after the outbox has stored it.
 */
export function createComposer({
  tickerId,
  record,
  outbox,
  createId,
  reportError,
}) {
  const form = createFormControl({ defaultValues: EMPTY_VALUES });
  const store = createStore(() => ({
    isLoaded: false,
    // Kept until a create is stored, so that repeating a failed one cannot make two entries.
    newEntryId: createId(),
    // A prepared photo, UNCHANGED_PHOTO or null.
    photo: null,
    photoPromise: null,
    // { entry, suspended: { values, photo } } while an existing entry is being edited.
    edit: null,
    // { localId, values } while the outbox is storing them.
    submission: null,
  }));
  const runSerially = createSerialExecutor();
  let pendingSubmit = null;

  function setValues(values) {
    Object.entries(values).forEach(([field, value]) =>
      form.setValue(field, value),
    );
  }

  function save() {
    const { newEntryId, photo, edit, submission } = store.getState();
    const values = form.getValues();
    const isEmpty = !values.headline && !values.body && !photo && !edit;
    return record.write(
      isEmpty ? null : { values, newEntryId, photo, edit, submission },
    );
  }

  // After a failure the text is still on screen, and the next change or Send writes it again.
  function autosave() {
    return save().catch(() => {});
  }

  async function restore() {
    const saved = await record.read();
    if (!saved) return;
    const { values, submission, ...state } = saved;
    setValues(values);
    store.setState(state);
    if (
      submission &&
      submission.localId === (await outbox.getLastSubmissionId(tickerId))
    ) {
      completeSubmission(submission);
    }
  }

  async function load() {
    await restore().catch(reportError);
    form.subscribe({ formState: { values: true }, callback: autosave });
    store.subscribe(autosave);
    store.setState({ isLoaded: true });
  }

  /** Removes the submitted text, and keeps what was typed while it was being stored. */
  function completeSubmission(submission) {
    const { edit, newEntryId } = store.getState();
    const { values, photo } = edit?.suspended ?? {
      values: EMPTY_VALUES,
      photo: null,
    };
    const { headline, body } = form.getValues();
    setValues({
      headline:
        values.headline +
        findInsertedText(submission.values.headline, headline),
      body: values.body + findInsertedText(submission.values.body, body),
      imageAlt: values.imageAlt,
    });
    store.setState({
      photo,
      edit: null,
      submission: null,
      newEntryId: edit ? newEntryId : createId(),
    });
  }

  function enqueueSubmission(
    { localId, values },
    { ticker, photo, state, scheduledFor },
  ) {
    const { edit, newEntryId } = store.getState();
    const content = {
      ...values,
      photo: photo === UNCHANGED_PHOTO ? undefined : photo,
      state,
      scheduledFor,
    };
    return edit
      ? outbox.enqueueUpdate({ localId, ticker, entry: edit.entry, content })
      : outbox.enqueueCreate({ localId, ticker, entryId: newEntryId, content });
  }

  async function submit({ isEdit, ...options }) {
    const state = store.getState();
    const submission = { localId: createId(), values: { ...form.getValues() } };
    // The second tap of a double tap finds the edit closed, or the form empty.
    if (isEdit !== Boolean(state.edit)) return;
    if (!canSubmitValues(submission.values, selectHasPhoto(state))) return;

    store.setState({ submission });
    try {
      await save();
      await enqueueSubmission(submission, {
        ...options,
        photo: state.photoPromise ?? state.photo,
      });
    } catch (error) {
      store.setState({ submission: null });
      throw error;
    }
    completeSubmission(submission);
  }

  function scheduleSubmit(options) {
    // A tap that waits behind a failing one fails too, or it would send the text without its photo.
    const result = (pendingSubmit ?? Promise.resolve())
      .then(() => runSerially(() => submit(options)))
      .finally(() => {
        if (pendingSubmit === result) pendingSubmit = null;
      });
    pendingSubmit = result;
    return result;
  }

  /** Attaches the photo that `photoPromise` resolves to, unless it was removed or replaced meanwhile. */
  async function attachPhoto(photoPromise) {
    const isCurrent = () => store.getState().photoPromise === photoPromise;
    store.setState({ photoPromise });
    try {
      const photo = await photoPromise;
      if (isCurrent()) store.setState({ photo });
    } finally {
      if (isCurrent()) store.setState({ photoPromise: null });
      if (!selectHasPhoto(store.getState())) form.setValue("imageAlt", "");
    }
  }

  function removePhoto() {
    store.setState({ photo: null, photoPromise: null });
    form.setValue("imageAlt", "");
  }

  async function startEdit(entry) {
    await Promise.allSettled([store.getState().photoPromise]);
    const { edit, photo } = store.getState();
    const suspended = edit?.suspended ?? {
      values: { ...form.getValues() },
      photo,
    };
    store.setState({
      edit: { entry: { ...entry, pending: undefined }, suspended },
      photo: getEntryPhoto(entry) && UNCHANGED_PHOTO,
    });
    setValues({
      headline: entry.headline,
      body: entry.body,
      imageAlt: entry.imageAlt ?? "",
    });
  }

  function cancelEdit() {
    const { edit } = store.getState();
    if (!edit) return;
    store.setState({
      edit: null,
      photo: edit.suspended.photo,
      photoPromise: null,
    });
    setValues(edit.suspended.values);
  }

  return {
    form,
    store,
    autosave,
    attachPhoto,
    removePhoto,
    load: () => runSerially(load),
    startEdit: (entry) => runSerially(() => startEdit(entry)),
    cancelEdit: () => runSerially(cancelEdit),
    /** Files a new entry: `{ ticker, state, scheduledFor }`. Rejects, keeping the text, if it was not stored. */
    submitEntry: (options) => scheduleSubmit({ ...options, isEdit: false }),
    submitEdit: ({ ticker }) => scheduleSubmit({ ticker, isEdit: true }),
  };
}
