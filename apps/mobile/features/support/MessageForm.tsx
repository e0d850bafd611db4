import { uploadThreadPhoto, writeToSupport } from '@intercity/core/contract/threads';
import { useState, type ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Stack } from '@/components/Layout';
import { PhotoPicker } from '@/features/photos/PhotoPicker';
import { useDraft } from '@/lib/drafts';
import { useCheckedForm } from '@/lib/form';
import { useT } from '@/lib/i18n/language';

interface Props {
  /** Tells this form's unsent text from that of the others. */
  draftName: string;
  forAgent?: boolean;
  onSend: (message: { text: string; photoId?: string }) => Promise<unknown>;
}

export function MessageForm({ draftName, forAgent, onSend }: Props): ReactNode {
  const t = useT();
  const draft = useDraft(draftName);
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const [isUploading, setUploading] = useState(false);
  const { control, submit, busy, error, setValue } = useCheckedForm({
    schema: writeToSupport.body,
    defaultValues: { text: draft.text },
    toInput: ({ text }) => ({ text, photoId: photoIds[0] }),
    onSubmit: async (message): Promise<void> => {
      await onSend(message);
      draft.keep('');
      setValue('text', '');
      setPhotoIds([]);
    },
  });
  return (
    <Stack>
      <FormField
        control={control}
        name="text"
        label={t(forAgent ? 'support.queue.reply' : 'support.thread.message')}
        hint={forAgent ? undefined : t('support.thread.noSecrets')}
        multiline
        onChangeText={draft.keep}
      />
      {!forAgent && (
        <PhotoPicker
          upload={uploadThreadPhoto}
          hint={t('support.thread.photoHint')}
          value={photoIds}
          onChange={setPhotoIds}
          onBusyChange={setUploading}
        />
      )}
      <ErrorBanner error={error} />
      <Button label={t('support.thread.send')} busy={busy} disabled={isUploading} onPress={submit} />
    </Stack>
  );
}
