import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldNote } from '@/components/FieldNote';
import { IconButton } from '@/components/IconButton';
import { Image } from '@/components/Image';
import { Inline, Stack } from '@/components/Layout';
import { colors, radius, sizes } from '@/components/tokens';
import { hasCode } from '@/lib/api/api-error';
import { errorMessage } from '@/lib/api/error-message';
import { useT } from '@/lib/i18n/language';
import type { Upload } from './uploads';

interface Props {
  upload: Upload;
  onRetry: () => void;
  onDrop: () => void;
}

export function UploadRow({ upload: { photo, progress, error }, onRetry, onDrop }: Props): ReactNode {
  const t = useT();
  const percent = Math.round(progress * 100);
  const hasFailed = error !== undefined;
  const isRefused = hasCode(error, 'not_a_photo', 'heic_not_supported', 'photo_too_many_pixels', 'too_large');
  return (
    <Inline>
      <Image source={{ uri: photo.uri }} accessibilityLabel="" style={styles.preview} />
      <Stack gap="xs" grow>
        <FieldNote
          error={hasFailed ? errorMessage(error, t) : undefined}
          hint={t('fleet.photos.sending', { percent })}
        />
        {!hasFailed && (
          <View role="progressbar" aria-label={t('fleet.photos.progress')} aria-valuenow={percent} style={styles.track}>
            <View style={[styles.sent, { width: `${percent}%` }]} />
          </View>
        )}
      </Stack>
      {hasFailed && !isRefused && (
        <IconButton icon={RotateCw} variant="tint" label={t('common.retry')} onPress={onRetry} />
      )}
      <IconButton icon={X} variant="tint" label={t('fleet.photos.drop')} onPress={onDrop} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  preview: { width: sizes.control, height: sizes.control, borderRadius: radius.small, backgroundColor: colors.track },
  track: { flexDirection: 'row', height: 6, borderRadius: radius.pill, backgroundColor: colors.track },
  sent: { borderRadius: radius.pill, backgroundColor: colors.action },
});
