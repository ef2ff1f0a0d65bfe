import { noteFormSchema } from '@badlo/domain/schemas/issues';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { ActionButton } from '../common/ActionButton';
import { LongTextField } from '../common/LongTextField';

export function RefusedNoteForm({ text, onSubmit }) {
  const { t } = useTranslation();
  const form = useSchemaForm(noteFormSchema, { text });

  return (
    <>
      <LongTextField
        control={form.control}
        name="text"
        label={t('issues.note')}
      />
      <ActionButton
        icon="send"
        label={t('outbox.sendAgain')}
        onPress={form.handleSubmit(onSubmit)}
      />
    </>
  );
}
