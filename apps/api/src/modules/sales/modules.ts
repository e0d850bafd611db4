import type { Module } from '../../kernel/module';
import { paymentsModule } from './payments/payments.routes';
import { walletPagesModule } from './wallet-pages/wallet-pages.routes';
import { checkoutsModule } from './checkouts/checkouts.routes';
import { historyModule } from './history/history.routes';
import { moneyModule } from './money/money.routes';
import { ordersModule } from './orders/orders.routes';
import { loyaltyModule } from './loyalty/loyalty.routes';
import { reviewsModule } from './reviews/reviews.routes';

// Due work runs in this order: wallets are heard before orders expire.
export const salesModules: readonly Module[] = [
  paymentsModule,
  walletPagesModule,
  checkoutsModule,
  ordersModule,
  loyaltyModule,
  reviewsModule,
  historyModule,
  moneyModule,
];
