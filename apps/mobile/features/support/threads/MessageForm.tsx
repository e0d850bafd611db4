import { getThreadPhoto, uploadThreadPhoto, writeToSupport } from '@intercity/core/contract/support/threads';
import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { IconButton } from '@/components/IconButton';
import { Inline } from '@/components/Layout';
import { PrivatePhoto } from '@/components/PrivatePhoto';
import { PhotoPicker, wasPicking } from '@/features/identity';
import { useDraft } from '@/lib/forms/drafts';
import { useCheckedForm } from '@/lib/forms/form';
import { useT } from '@/lib/i18n/language';

interface Props {
  /** Tells this form's unsent text from that of the others. */
  draftName: string;
  forAgent?: boolean;
  onSend: (message: { text: string; photoId?: string }) => Promise<unknown>;
}

/** Goes in a screen's footer, so that it stays above the keyboard. */
export function MessageForm({ draftName, forAgent, onSend }: Props): ReactNode {
  const t = useT();
  const draft = useDraft(draftName);
  const { text: photoId, keep: keepPhoto } = useDraft(`${draftName} photo`);
  const [isAttaching, setAttaching] = useState(wasPicking(uploadThreadPhoto));
  const [isUploading, setUploading] = useState(false);
  const { control, submit, busy, error, setValue, getValues, reset } = useCheckedForm({
    schema: writeToSupport.body,
    defaultValues: { text: draft.text },
    toInput: ({ text }) => ({ text, photoId: photoId || undefined }),
    onSubmit: async (message): Promise<void> => {
      await onSend(message);
      draft.keep('');
      setValue('text', '');
      keepPhoto('');
      setAttaching(false);
    },
  });
  return (
    <>
      <ErrorBanner error={error} />
      <FormField
        control={control}
        name="text"
        label={t(forAgent ? 'support.queue.reply' : 'support.thread.message')}
        multiline
        // What was typed during a slow send would be cleared with the message.
        readOnly={busy}
        style={styles.text}
        onChangeText={draft.keep}
      />
      {photoId !== '' && (
        <Inline>
          <PrivatePhoto small call={getThreadPhoto} params={{ id: photoId }} label={t('support.thread.photo')} />
          <IconButton
            icon={X}
            label={t('common.remove', { name: t('support.thread.photo') })}
            onPress={() => keepPhoto('')}
          />
        </Inline>
      )}
      {isAttaching && (
        <PhotoPicker
          upload={uploadThreadPhoto}
          hint={t('support.thread.photoHint')}
          value={[]}
          onChange={([id = '']) => {
            keepPhoto(id);
            setUploading(false);
            setAttaching(false);
          }}
          onBusyChange={setUploading}
          form={{ getValues, reset }}
        />
      )}
      <Inline align="stretch">
        {!forAgent && !isAttaching && photoId === '' && (
          <Button
            small
            variant="secondary"
            icon={Camera}
            label={t('support.thread.photo')}
            onPress={() => setAttaching(true)}
          />
        )}
        <Button small grow label={t('support.thread.send')} busy={busy} disabled={isUploading} onPress={submit} />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 68, maxHeight: 132 } });
