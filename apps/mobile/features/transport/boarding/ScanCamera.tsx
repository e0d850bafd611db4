import { prepareTicketReader } from '@intercity/core/rules/transport/ticket-token';
import { CameraView, PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState, Linking, Platform, StyleSheet, View } from 'react-native';
import { Empty } from '@/components/Empty';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/components/tokens';
import { useT } from '@/lib/i18n/language';
import { askInTurn } from '@/lib/permissions';
import { preloadQrDecoder } from './qr-decoder';

const QR_ONLY = { barcodeTypes: ['qr' as const] };
const AIM_SIZE = 200;
const SCREEN_OPENS_MS = 300;

/** Fills its parent. */
export function ScanCamera({ onQr }: { onQr: (text: string) => void }): ReactNode {
  const t = useT();
  const isFocused = useIsFocused();
  const [permission, askPermission, readPermission] = useCameraPermissions({ get: false });
  const isDenied = permission?.status === PermissionStatus.DENIED;
  const needsSettings = isDenied && !permission.canAskAgain && Platform.OS !== 'web';
  const [state, setState] = useState<'loading' | 'ready' | 'failed'>('loading');
  useEffect(() => void askInTurn(askPermission), [askPermission]);
  useEffect(() => {
    if (!needsSettings) return;
    const backFromSettings = AppState.addEventListener('change', () => void readPermission());
    return () => backFromSettings.remove();
  }, [needsSettings, readPermission]);
  useEffect(() => {
    // While the camera starts, so that the first passenger does not wait for it.
    const timer = setTimeout(prepareTicketReader, SCREEN_OPENS_MS);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => {
    if (state !== 'loading') return;
    preloadQrDecoder().then(
      () => setState('ready'),
      () => setState('failed'),
    );
  }, [state]);

  if (isDenied || state === 'failed') {
    const retry = (): void => void askInTurn(askPermission).then(() => setState('loading'));
    return (
      <View style={[StyleSheet.absoluteFill, styles.notice]}>
        <Empty
          icon={CameraOff}
          title={t(isDenied ? 'boarding.scan.cameraDenied' : 'boarding.scan.cameraFailed')}
          message={t('boarding.scan.typeInstead')}
          action={
            needsSettings
              ? { label: t('boarding.openSettings'), onPress: () => void Linking.openSettings() }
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
        {t('boarding.scan.aim')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'center', backgroundColor: colors.surface },
  viewfinder: { gap: space.md, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.ink },
  aim: { width: AIM_SIZE, height: AIM_SIZE, borderWidth: 3, borderColor: colors.surface, borderRadius: radius.hero },
});
