import { CameraView, PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState, type ReactNode } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { Empty } from '@/components/Empty';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/components/tokens';
import { useT } from '@/lib/i18n/language';
import { preloadQrDecoder } from './qr-decoder';

const QR_ONLY = { barcodeTypes: ['qr' as const] };
const AIM_SIZE = 200;

/** Fills its parent. */
export function ScanCamera({ onQr }: { onQr: (text: string) => void }): ReactNode {
  const t = useT();
  const isFocused = useIsFocused();
  const [permission, askPermission] = useCameraPermissions({ request: true });
  const [state, setState] = useState<'loading' | 'ready' | 'failed'>('loading');
  useEffect(() => {
    if (state !== 'loading') return;
    preloadQrDecoder().then(
      () => setState('ready'),
      () => setState('failed'),
    );
  }, [state]);

  const isDenied = permission?.status === PermissionStatus.DENIED;
  if (isDenied || state === 'failed') {
    const needsSettings = isDenied && !permission.canAskAgain && Platform.OS !== 'web';
    const retry = (): void => void askPermission().then(() => setState('loading'));
    return (
      <View style={[StyleSheet.absoluteFill, styles.notice]}>
        <Empty
          icon={CameraOff}
          title={t(isDenied ? 'carrier.scan.cameraDenied' : 'carrier.scan.cameraFailed')}
          message={t('carrier.scan.typeInstead')}
          action={
            needsSettings
              ? { label: t('carrier.openSettings'), onPress: () => void Linking.openSettings() }
              : { label: t('common.retry'), onPress: retry }
          }
        />
      </View>
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.viewfinder]}>
      {permission?.granted && state === 'ready' && isFocused && (
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => onQr(data)}
          onMountError={() => setState('failed')}
        />
      )}
      <View style={styles.aim} />
      <Text color="surface" align="center">
        {t('carrier.scan.aim')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'center', backgroundColor: colors.surface },
  viewfinder: { gap: space.md, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.ink },
  aim: { width: AIM_SIZE, height: AIM_SIZE, borderWidth: 3, borderColor: colors.surface, borderRadius: radius.hero },
});
