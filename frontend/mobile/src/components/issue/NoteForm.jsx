import { noteFormSchema } from '@badlo/domain/schemas/issues';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTask } from '../../hooks/useTask';
import { getNoteDraftKey } from '../../offline/drafts';
import { ActionButton } from '../common/ActionButton';
import { ErrorCallout } from '../common/ErrorCallout';
import { LongTextField } from '../common/LongTextField';

/** Adds a note through the outbox. Unsent text is kept as a draft. */
export function NoteForm({ issue }) {
  const { t } = useTranslation();
  const { device, drafts, location, submitItem } = useRuntime();
  const { runTask, isRunning, error } = useTask();
  const draftKey = getNoteDraftKey(issue.id);
  const form = useSchemaForm(noteFormSchema, { text: '' });
  const getNoteId = () => drafts.getDraft(draftKey)?.id ?? device.createId();

  // The same issue may be open twice in the stack, and the other form may have sent the draft.
  const { reset } = form;
  useFocusEffect(
    useCallback(() => {
      reset({ text: drafts.getDraft(draftKey)?.text ?? '' });
    }, [reset, drafts, draftKey]),
  );

  async function addNote({ text }) {
    await submitItem({
      id: getNoteId(),
      kind: 'note',
      issueId: issue.id,
      vehicle: { id: issue.vehicleId, registration: issue.registration },
      body: { text, ...location.getRecentPosition() },
    });
    reset({ text: '' });
    await drafts.removeDraft(draftKey);
  }

  return (
    <>
      <LongTextField
        control={form.control}
        name="text"
        label={t('issues.note')}
        onChangeText={text =>
          drafts.saveDraft(draftKey, { id: getNoteId(), text })
        }
      />
      <ErrorCallout error={error} />
      <ActionButton
        variant="tonal"
        icon="send"
        label={t('issues.addNote')}
        isBusy={isRunning}
        onPress={() => runTask(form.handleSubmit(addNote))}
      />
    </>
  );
}
