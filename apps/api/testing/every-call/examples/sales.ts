import { getCheckout, openCheckout, setCheckoutPoints } from '@intercity/core/contract/sales/checkouts';
import { getOrder, setOrderPoints } from '@intercity/core/contract/sales/orders';
import { abandonPayment, getPayment, startPayment } from '@intercity/core/contract/sales/payments';
import { createReview } from '@intercity/core/contract/sales/reviews';
import { example, onRecord, type Example } from '../example';

export const SALES_EXAMPLES: Example[] = [
  ...onRecord('unpaidBooking', ['traveller'], [setOrderPoints, setCheckoutPoints], { usePoints: false }),
  ...onRecord('ticket', ['traveller'], [getOrder, getCheckout]),
  example(openCheckout, ['traveller'], async (scene) => ({
    body: { items: [{ targetType: 'booking', targetId: (await scene.unpaidBooking()).id }], usePoints: true },
  })),
  example(startPayment, ['traveller'], async (scene) => ({
    body: {
      targetType: 'booking',
      targetId: (await scene.unpaidBooking()).id,
      wallet: 'bankily',
      walletPhone: '36123456',
      passcode: '1234',
    },
  })),
  ...onRecord('hostedPayment', ['traveller'], [getPayment, abandonPayment]),
  example(createReview, ['traveller'], async (scene) => ({
    body: { orderId: (await scene.usedTicket()).id, stars: 4 },
  })),
];
