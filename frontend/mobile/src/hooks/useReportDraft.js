import { reportFormSchema } from '@badlo/domain/schemas/issues';
import { useState } from 'react';
import { RequestError } from '../api/requestError';
import { getReportDraftKey } from '../offline/drafts';
import { useRuntime } from './useRuntime';
import { useSchemaForm } from './useSchemaForm';

function appendOnce(text = '', line = '') {
  return text.includes(line) ? text : `${text}\n${line}`.trim();
}

function getInitialValues(
  { device, drafts },
  { vehicle, prefill, refusedItem },
) {
  if (refusedItem)
    return {
      ...refusedItem.body,
      id: refusedItem.id,
      photoIds: refusedItem.photoIds,
      vehicle,
    };
  const draft = drafts.getDraft(getReportDraftKey(vehicle.id));
  return {
    id: draft?.id ?? device.createId(),
    vehicle: draft?.vehicle ?? vehicle,
    photoIds: draft?.photoIds ?? [],
    category: draft?.category || prefill?.category || '',
    description: appendOnce(draft?.description, prefill?.description),
  };
}

/** The Report Issue form, saved as a draft at every change. With `refusedItem`, it corrects that item instead. */
export function useReportDraft(params) {
  const runtime = useRuntime();
  const { device, drafts, location } = runtime;
  const { refusedItem } = params;
  const [{ id, vehicle, category, description, ...initial }] = useState(() =>
    getInitialValues(runtime, params),
  );
  const [photoIds, setPhotoIds] = useState(initial.photoIds);
  const form = useSchemaForm(reportFormSchema, { category, description });
  const draftKey = getReportDraftKey(vehicle.id);

  async function saveDraft(currentPhotoIds) {
    if (refusedItem) return;
    const values = form.getValues();
    const isEmpty =
      !values.category && !values.description && currentPhotoIds.length === 0;
    await (isEmpty
      ? drafts.removeDraft(draftKey)
      : drafts.saveDraft(draftKey, {
          ...values,
          id,
          vehicle,
          photoIds: currentPhotoIds,
        }));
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
    if (!refusedItem) await drafts.removeDraft(draftKey);
  }

  return {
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
