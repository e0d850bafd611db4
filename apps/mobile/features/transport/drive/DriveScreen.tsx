import type { Trip } from '@intercity/core/contract/transport/trips';
import { positionState, trackingOpensAt, whyUntracked } from '@intercity/core/rules/transport/tracking';
import { useKeepAwake } from 'expo-keep-awake';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { KeyValue } from '@/components/KeyValue';
import { Screen } from '@/components/Screen';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { useUser } from '@/lib/session/user';
import { tripLine } from '../staff/trip-line';
import { WithManifest } from '../staff/WithManifest';
import { startDriving, stopDriving, type DriveObstacle } from './drive-mode';
import { useDrive } from './position-buffer';

const isWeb = Platform.OS === 'web';

function KeepPageOpen(): ReactNode {
  const t = useT();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <Banner message={t('drive.keepOpen')} />;
}

/** What keeps the position from the travellers, though sharing is on. */
function useHindrance(): 'putBack' | 'noFix' | 'buffers' | 'doubted' | null {
  const now = useNow();
  const isOnline = useOnline();
  const { standing, lastFixAt, unsent } = useDrive();
  if (standing === 'too_early') return 'putBack';
  if (lastFixAt !== null && positionState(lastFixAt, now) !== 'live') return 'noFix';
  if (!isOnline || (unsent[0] && positionState(unsent[0].recordedAt, now) !== 'live')) return 'buffers';
  return standing === 'impossible' ? 'doubted' : null;
}

function Sharing({ opensAt }: { opensAt: string }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { lastFixAt, unsent } = useDrive();
  const hindrance = useHindrance();
  const state = hindrance ? 'notSending' : lastFixAt ? 'sharing' : 'searching';
  return (
    <>
      <Card>
        <Empty
          icon={Navigation}
          tone={state === 'sharing' ? 'success' : 'warning'}
          title={t(`drive.${state}`)}
          message={t(`drive.${hindrance ?? 'buffers'}`, { when: opensAt })}
        />
        <KeyValue label={t('drive.lastFix')} value={lastFixAt ? format.time(lastFixAt) : '—'} />
        <KeyValue label={t('drive.unsent')} value={format.number(unsent.length)} />
      </Card>
      {isWeb ? <KeepPageOpen /> : <Banner message={t('drive.canLock')} />}
    </>
  );
}

function Drive({ trip }: { trip: Trip }): ReactNode {
  const t = useT();
  const format = useFormat();
  const user = useUser();
  const drive = useDrive();
  const reason = whyUntracked(trip, useNow());
  const [obstacle, setObstacle] = useState<DriveObstacle | null>(null);
  const isSharing = drive.isSharing && drive.tripId === trip.id;
  const stoppedBy = drive.tripId === trip.id && !isSharing && !reason ? drive.standing : null;
  const hasRival = stoppedBy === 'other_phone' || stoppedBy === 'taken_over';
  const opensAt = format.dayTime(trackingOpensAt(trip));
  const start = (): void => {
    setObstacle(null);
    void startDriving(trip.id, user.id, hasRival).then(setObstacle);
  };
  const footer = isSharing ? (
    <Button variant="secondary" label={t('drive.stop')} onPress={() => void stopDriving()} />
  ) : (
    <Button
      icon={Navigation}
      label={t(hasRival ? 'drive.takeOver' : 'drive.start')}
      disabled={reason !== null}
      onPress={start}
    />
  );
  return (
    <Screen title={t('drive.title')} subtitle={tripLine(trip, format)} footer={footer}>
      {obstacle && (
        <Banner tone="danger" title={t('drive.blocked')} message={t(`drive.${obstacle}`)}>
          {obstacle !== 'unavailable' && !isWeb && (
            <Button
              small
              variant="secondary"
              label={t('boarding.openSettings')}
              onPress={() => void Linking.openSettings()}
            />
          )}
        </Banner>
      )}
      {reason && !isSharing && (
        <Banner message={t(reason === 'too_early' ? 'drive.tooEarly' : 'drive.over', { when: opensAt })} />
      )}
      {stoppedBy === 'other_phone' && (
        <Banner tone="warning" title={t('drive.otherPhone')} message={t('drive.otherPhoneHint')} />
      )}
      {(stoppedBy === 'taken_over' || stoppedBy === 'interrupted') && (
        <Banner tone="warning" message={t(`drive.${stoppedBy}`)} />
      )}
      {drive.isSharing && !isSharing && !reason && <Banner tone="warning" message={t('drive.otherTrip')} />}
      {isSharing ? (
        <Sharing opensAt={opensAt} />
      ) : (
        <Card>
          <Empty icon={Navigation} title={t('drive.off')} message={t('drive.purpose')} />
        </Card>
      )}
    </Screen>
  );
}

export function DriveScreen(): ReactNode {
  return <WithManifest>{({ trip }) => <Drive trip={trip} />}</WithManifest>;
}
