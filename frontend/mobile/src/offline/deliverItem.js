import { RequestError } from '../api/requestError';

// Long enough for a 500 kB photo at 40 kbit/s.
const UPLOAD_TIMEOUT_MS = 120_000;

async function uploadPhoto({ session, photoFiles }, item, photoId) {
  // Android reports a missing file as a network error, which would be retried forever.
  if (!(await photoFiles.hasPhoto(photoId)))
    throw new RequestError('photo_missing', { status: 400 });
  const form = new FormData();
  form.append('id', photoId);
  form.append('file', await photoFiles.getUploadPart(photoId));
  await session.sendAuthorizedRequest(
    {
      method: 'POST',
      url: '/photos',
      data: form,
      headers: { 'content-type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
    },
    item.staffId,
  );
}

function buildCreateRequest({
  id,
  kind,
  issueId,
  vehicle,
  body,
  photoIds,
  queuedAt,
}) {
  if (kind === 'note')
    return { url: `/issues/${issueId}/notes`, data: { ...body, id } };
  const photoPaths = photoIds.map(photoId => `/photos/${photoId}`);
  return {
    url: '/issues',
    data: {
      ...body,
      id,
      vehicleId: vehicle.id,
      riderId: vehicle.riderId,
      photoPaths,
      capturedAt: queuedAt,
    },
  };
}

/** Uploads an outbox item's remaining photos, then creates its record and resolves to it. Every step may repeat. */
export async function deliverItem(dependencies, item) {
  const { session, outbox } = dependencies;
  let { uploadedPhotoIds } = item;
  for (const photoId of item.photoIds.filter(
    id => !item.uploadedPhotoIds.includes(id),
  )) {
    await uploadPhoto(dependencies, item, photoId);
    uploadedPhotoIds = [...uploadedPhotoIds, photoId];
    // Progress only saves a repeated upload, so a full phone still sends its reports.
    await outbox.saveItem({ ...item, uploadedPhotoIds }).catch(() => {});
  }

  const record = await session.sendAuthorizedRequest(
    { method: 'POST', ...buildCreateRequest(item) },
    item.staffId,
  );
  if (record?.id !== item.id) throw new RequestError('server_unavailable');
  return record;
}
