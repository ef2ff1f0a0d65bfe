import { reportFormSchema } from '@badlo/domain/schemas/issues';
import { useState } from 'react';
import { RequestError } from '../api/requestError';
import { getCorrectionDraftKey, getReportDraftKey } from '../offline/drafts';
import { useRuntime } from './useRuntime';
import { useSchemaForm } from './useSchemaForm';

function appendOnce(text = '', line = '') {
  return text.includes(line) ? text : `${text}\n${line}`.trim();
}

function getInitialValues(draft, { prefill, refusedItem }) {
  if (refusedItem)
    return draft ?? { ...refusedItem.body, photoIds: refusedItem.photoIds };
  return {
    photoIds: draft?.photoIds ?? [],
    category: draft?.category || prefill?.category || '',
    description: appendOnce(draft?.description, prefill?.description),
  };
}

/** The Report Issue form, saved as a draft at every change. With `refusedItem`, it corrects that item. */
export function useReportDraft(params) {
  const runtime = useRuntime();
  const { device, drafts, location } = runtime;
  const { refusedItem } = params;
  const draftKey = refusedItem
    ? getCorrectionDraftKey(refusedItem.id)
    : getReportDraftKey(params.vehicle.id);

  const storedDraft = drafts.getDraft(draftKey);
  const {
    category,
    description,
    photoIds: initialPhotoIds,
  } = getInitialValues(storedDraft, params);
  const [{ id, vehicle }] = useState(
    () =>
      refusedItem ??
      storedDraft ?? { id: device.createId(), vehicle: params.vehicle },
  );
  const [photoIds, setPhotoIds] = useState(initialPhotoIds);
  const form = useSchemaForm(reportFormSchema, { category, description });

  async function saveDraft(currentPhotoIds) {
    const values = { ...form.getValues(), photoIds: currentPhotoIds };
    const isEmpty =
      !values.category && !values.description && currentPhotoIds.length === 0;
    if (isEmpty) await drafts.removeDraft(draftKey);
    // A correction takes its id and vehicle from the refused item.
    else
      await drafts.saveDraft(
        draftKey,
        refusedItem ? values : { ...values, id, vehicle },
      );
  }

  async function changePhotoIds(newPhotoIds) {
    setPhotoIds(newPhotoIds);
    await saveDraft(newPhotoIds);
  }

  async function addPhoto(source) {
    if (
      source === 'camera' &&
      (await device.camera.requestPermission()) !== 'granted'
    )
      throw new RequestError('camera_denied');
    // Android may kill the app while the camera is open.
    await saveDraft(photoIds);
    const photoId = device.createId();
    try {
      const uri = await device.photoPicker.pickPhoto(source);
      if (!uri) return;
      await device.photoFiles.savePhoto(photoId, uri);
    } catch {
      throw new RequestError('photo_failed');
    }
    await changePhotoIds([...photoIds, photoId]);
  }

  async function submitReport(values) {
    // A correction keeps the position at which the report was written.
    const body = {
      ...(refusedItem ? refusedItem.body : location.getRecentPosition()),
      ...values,
    };
    await runtime.submitItem({
      id,
      kind: 'report',
      issueId: id,
      vehicle,
      body,
      photoIds,
    });
    await drafts.removeDraft(draftKey);
  }

  return {
    id,
    form,
    vehicle,
    photoIds,
    addPhoto,
    removePhoto: photoId =>
      changePhotoIds(photoIds.filter(other => other !== photoId)),
    saveDraft: () => saveDraft(photoIds),
    discardDraft: () => drafts.removeDraft(draftKey),
    submitReport,
  };
}
