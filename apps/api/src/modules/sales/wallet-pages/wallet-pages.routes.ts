import { language } from '@intercity/core/contract/common/fields';
import { Router } from 'express';
import { found } from '../../../lib/refusal';
import type { Module } from '../../../kernel/module';
import { sendPage } from './page';
import { PAGE_TEXTS } from './page-texts';
import { hearWallet, launchPage } from './wallet-pages.service';

export const walletPagesModule: Module = {
  routes: [],
  pages: (context) =>
    Router()
      // The browser's return proves nothing, so this page neither reads nor changes the payment.
      .all('/pay/back/:language', ({ params }, response) => {
        const chosen = found(language.safeParse(params.language).data);
        sendPage(response, { language: chosen, text: PAGE_TEXTS[chosen].back });
      })
      .get('/pay/:id/:signature', async ({ params }, response) =>
        sendPage(response, await launchPage(context, params.id, params.signature)),
      )
      .get('/wallets/:wallet/notifications/:secret', async ({ params, ip = '', url }, response) => {
        await hearWallet(context, { ...params, address: ip, query: new URLSearchParams(url.replace(/^[^?]*/, '')) });
        response.set('Cache-Control', 'no-store').type('text').send('OK');
      }),
};
