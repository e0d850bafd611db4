import { useUnstableGlobalHref } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { FieldValues, KeepStateOptions } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FieldNote } from '@/components/FieldNote';
import { IconButton } from '@/components/IconButton';
import { Image } from '@/components/Image';
import { Inline, Stack } from '@/components/Layout';
import { Photo } from '@/components/Photo';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/components/tokens';
import { useT } from '@/lib/i18n/language';
import { choosePhotos, recoverPhotos, takePhoto, type PickedPhoto } from './device-photos';
import { claimInterruptedPick, whilePicking } from './interrupted-pick';
import { UploadRow } from './UploadRow';
import { useUploads, type UploadCall } from './uploads';

export interface PhotoFieldProps {
  upload: UploadCall;
  label?: string;
  hint?: string;
  error?: string;
  /** The ids of the photos that the server has. */
  value: string[];
  onChange: (ids: string[]) => void;
  max?: number;
  /** True while a photo is on its way or has failed: a form saved then would leave it behind. */
  onBusyChange?: (isBusy: boolean) => void;
  /** The form around it, which is filled in again if Android ends the app for the camera. */
  form?: { getValues(): FieldValues; reset(values: never, options: KeepStateOptions): void };
}

export function PhotoField({
  upload,
  label,
  hint,
  error,
  value,
  onChange,
  max = 1,
  onBusyChange,
  form,
}: PhotoFieldProps): ReactNode {
  const t = useT();
  const href = useUnstableGlobalHref();
  const [localUris, setLocalUris] = useState<Record<string, string>>({});
  const [isCameraOff, setCameraOff] = useState(false);
  const [problem, setProblem] = useState<string>();
  const { uploads, send, drop } = useUploads(upload, (id, { uri }) => {
    setLocalUris((known) => ({ ...known, [id]: uri }));
    onChange([...value, id]);
  });
  const isBusy = uploads.length > 0;
  useEffect(() => onBusyChange?.(isBusy), [isBusy, onBusyChange]);

  const room = max - value.length - uploads.length;
  const accept = (picked: PickedPhoto[] | 'denied'): void => {
    if (picked === 'denied') return setCameraOff(true);
    setProblem(picked.length > room ? t('fleet.photos.tooMany', { max }) : undefined);
    picked.slice(0, room).forEach(send);
  };
  const pick = (picker: typeof takePhoto, onFailure: () => void): void => {
    const open = {
      href,
      uploadPath: upload.path,
      values: form?.getValues(),
      unsent: uploads.map(({ photo }) => photo),
    };
    whilePicking(open, picker).then(accept, onFailure);
  };
  const refuse = (): void => setProblem(t('errors.not_a_photo'));
  const take = (): void => pick(takePhoto, () => setCameraOff(true));
  const choose = (): void => pick(() => choosePhotos(room), refuse);
  const resume = useEffectEvent((): void => {
    const interrupted = claimInterruptedPick(upload);
    if (!interrupted) return;
    form?.reset(interrupted.values as never, { keepDefaultValues: true });
    recoverPhotos().then((photos) => accept([...interrupted.unsent, ...photos]), refuse);
  });
  useEffect(() => resume(), []);
  const without = (id: string): string[] => value.filter((other) => other !== id);

  return (
    <Stack gap="sm">
      {label !== undefined && (
        <Text variant="label" weight="semibold" color="mutedOnTint">
          {label}
        </Text>
      )}
      {value.length > 0 && (
        <Inline wrap>
          {value.map((id, index) => {
            const name = t('fleet.photos.numbered', { number: index + 1 });
            return (
              <View key={id} style={styles.tile}>
                {id in localUris ? (
                  <Image source={{ uri: localUris[id] }} accessibilityLabel={name} style={StyleSheet.absoluteFill} />
                ) : (
                  <Photo id={id} label={name} style={StyleSheet.absoluteFill} />
                )}
                {index > 0 && (
                  <IconButton
                    icon={Star}
                    label={t('fleet.photos.makeCover', { name })}
                    onPress={() => onChange([id, ...without(id)])}
                  />
                )}
                <IconButton icon={X} label={t('common.remove', { name })} onPress={() => onChange(without(id))} />
              </View>
            );
          })}
        </Inline>
      )}
      {uploads.map((one) => (
        <UploadRow key={one.photo.uri} upload={one} onRetry={() => send(one.photo)} onDrop={() => drop(one)} />
      ))}
      {isCameraOff && <Banner message={t('fleet.photos.cameraOff')} />}
      {room > 0 && (
        <Inline align="stretch">
          {!isCameraOff && (
            <Button small grow variant="secondary" icon={Camera} label={t('fleet.photos.take')} onPress={take} />
          )}
          <Button small grow variant="secondary" icon={Images} label={t('fleet.photos.choose')} onPress={choose} />
        </Inline>
      )}
      <FieldNote error={problem ?? error} hint={hint} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: space.xs,
    width: '48.5%',
    aspectRatio: 3 / 2,
    padding: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
});
