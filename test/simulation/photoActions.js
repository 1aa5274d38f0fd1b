import {
  createRecordAction,
  createUniqueText,
  repeatAfterLostResponse,
  repeatOnAllDevices,
  saveDraft,
  selectItem,
} from './records';

const createMarkup = (text) => [{ type: 'text', color: 'red', points: [[0.5, 0.25]], text }];

const recordPhotoEdit = (simulation, device, { id: photoId, evidenceId }, change) =>
  simulation.photoEdits.push({ deviceIndex: device.index, evidenceId, photoId, change });

/** Edits a photo in the record's draft, whose copy of it may be stale. */
const editPhotoInDraft = async (simulation, device, step, { id }) => {
  const { drafts } = device.workspace;
  const photo = selectItem((await drafts.openDraft({ evidenceId: id })).photos, step.choice);
  if (!photo) {
    return;
  }
  const text = createUniqueText(device, step);
  const changes = [
    { field: 'caption', value: text },
    { field: 'markup', value: createMarkup(text) },
    { field: 'deleted', value: true },
  ];
  // The device index makes concurrent edits of one photo differ in kind.
  const change = selectItem(changes, step.photoChangeChoice + device.index);
  await (change.field === 'deleted'
    ? drafts.removePhoto(id, photo.id)
    : drafts.updatePhoto(id, photo.id, { [change.field]: change.value }));
  await saveDraft(simulation, device, step, id);
  recordPhotoEdit(simulation, device, photo, change);
};

/** Saves markup without a draft, as the record's detail screen does. */
const markUpPhoto = async (simulation, device, step, { id }) => {
  const photo = selectItem((await device.getEvidence(id))?.photos ?? [], step.choice);
  if (photo) {
    const markup = createMarkup(createUniqueText(device, step));
    await device.workspace.photos.updatePhotoMarkup(photo.id, markup, photo.version);
    recordPhotoEdit(simulation, device, photo, { field: 'markup', value: markup });
  }
};

/** Edits a photo on every device, and chooses "Use my version" on those whose edit has lost. */
const resolvePhotoConflicts = async (simulation, device, step, record) => {
  await repeatOnAllDevices(editPhotoInDraft)(simulation, device, step, record);
  for (const editor of simulation.devices) {
    await editor.waitUntilIdle();
    const { conflicts } = editor.workspace;
    for (const { current } of await conflicts.listPhotoConflicts(record.id)) {
      await conflicts.applyLocalVersion(current.id);
      recordPhotoEdit(simulation, editor, current);
    }
  }
};

const createPhotoAction = (action) => createRecordAction(action, (record) => record.photoCount > 0);

/** The entries of `ACTIONS` that caption, mark up and remove photos. */
export const PHOTO_ACTIONS = {
  editPhoto: [3, createPhotoAction(editPhotoInDraft)],
  editPhotoOnAllDevices: [2, createPhotoAction(repeatOnAllDevices(editPhotoInDraft))],
  markUpPhoto: [2, createPhotoAction(markUpPhoto)],
  markUpAfterLostResponse: [2, createPhotoAction(repeatAfterLostResponse(markUpPhoto))],
  resolvePhotoConflicts: [2, createPhotoAction(resolvePhotoConflicts)],
};
