import type { Manifest } from '@intercity/core/contract/transport/boarding';
import { readTicketCode, TICKET_CODE_LENGTH } from '@intercity/core/rules/transport/ticket-code';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Stack } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { radius } from '@/components/tokens';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { tripLine } from '../staff/trip-line';
import { WithManifest } from '../staff/WithManifest';
import { ManifestAge } from './ManifestAge';
import { ScanCamera } from './ScanCamera';
import { ScanResultCard } from './ScanResultCard';
import { ScanSyncNotices } from './ScanSyncNotices';
import { usePassengers } from './use-passengers';
import { useTicketCheck } from './use-ticket-check';

function CodeEntry({ busy, onCode }: { busy: boolean; onCode: (code: string) => void }): ReactNode {
  const t = useT();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const submit = (): void => {
    const code = readTicketCode(typed);
    if (code.length !== TICKET_CODE_LENGTH) return setError(t('boarding.scan.codeLength'));
    setError(undefined);
    Keyboard.dismiss();
    onCode(code);
  };
  return (
    <>
      <Field
        ltr
        label={t('boarding.scan.code')}
        placeholder="ACDE-FHJK"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <Button variant="secondary" label={t('boarding.scan.check')} busy={busy} onPress={submit} />
    </>
  );
}

function Scanner({ manifest }: { manifest: Manifest }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { tally } = usePassengers(manifest);
  const { check, present, next, undo, presentAgain } = useTicketCheck(manifest);
  const shown = check === 'checking' ? null : check;
  return (
    <Screen
      title={t('boarding.scan.title')}
      subtitle={tripLine(manifest.trip, format)}
      footer={
        shown ? (
          <Button label={t('boarding.scan.next')} onPress={next} />
        ) : (
          <CodeEntry busy={check === 'checking'} onCode={(code) => present({ code })} />
        )
      }
    >
      <View style={styles.stage}>
        {/* Were this view flattened while it is not hidden, each result would move the camera, which stops it on iOS. */}
        <View collapsable={false} aria-hidden={shown !== null} style={StyleSheet.absoluteFill}>
          <ScanCamera onQr={(qrToken) => present({ qrToken })} />
        </View>
        {shown && <ScanResultCard check={shown} manifest={manifest} onUndo={undo} />}
      </View>
      {presentAgain && (
        <Banner title={t('boarding.scan.sameTicket')}>
          <Button small variant="secondary" label={t('boarding.scan.boardOthers')} onPress={presentAgain} />
        </Banner>
      )}
      <Stack gap="none">
        <Text variant="heading">{tally}</Text>
        <ManifestAge generatedAt={manifest.generatedAt} />
      </Stack>
      <ScanSyncNotices tripId={manifest.trip.id} exceptScanId={shown?.scanId} />
    </Screen>
  );
}

export function ScanScreen(): ReactNode {
  return <WithManifest>{(manifest) => <Scanner manifest={manifest} />}</WithManifest>;
}

// The result covers the camera, which stays on for the next ticket.
const styles = StyleSheet.create({ stage: { minHeight: 300, borderRadius: radius.hero, overflow: 'hidden' } });
