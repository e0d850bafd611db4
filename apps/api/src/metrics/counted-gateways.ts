import type { SmsGateway } from '../gateways/sms/sms-gateway';
import type { HostedPage, WalletGateway } from '../gateways/wallets/wallet-gateway';
import type { Metrics } from './metrics';

type Count = (outcome: string) => void;

async function counted<Answer>(
  asking: Promise<Answer>,
  count: Count,
  outcomeOf: (answer: Answer) => string,
): Promise<Answer> {
  const answer = await asking.catch((error: unknown) => {
    count('error');
    throw error;
  });
  count(outcomeOf(answer));
  return answer;
}

function countedPage(page: HostedPage, counter: (call: string) => Count): HostedPage {
  return {
    ...page,
    launch: (...request) => counted(page.launch(...request), counter('page'), () => 'opened'),
    readNotification(query) {
      const notification = page.readNotification(query);
      counter('notification')(notification ? 'read' : 'error');
      return notification;
    },
  };
}

export function countedWallet(wallet: WalletGateway, { walletCalls }: Metrics): WalletGateway {
  const counter =
    (call: string): Count =>
    (outcome) =>
      walletCalls.inc({ wallet: wallet.offer.id, call, outcome });
  return {
    ...wallet,
    charge: (...request) => counted(wallet.charge(...request), counter('charge'), ({ state }) => state),
    check: (...request) => counted(wallet.check(...request), counter('check'), ({ state }) => state),
    page: wallet.page && countedPage(wallet.page, counter),
  };
}

export function countedSms(sms: SmsGateway, { smsCalls }: Metrics): SmsGateway {
  return {
    send: (...message) =>
      counted(
        sms.send(...message),
        (outcome) => smsCalls.inc({ outcome }),
        () => 'accepted',
      ),
  };
}
