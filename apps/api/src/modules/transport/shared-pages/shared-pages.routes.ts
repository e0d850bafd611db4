import { gzipSync } from 'node:zlib';
import { dayInput, idInput, languageInput, townInput, wholeNumberInput } from '@intercity/core/contract/common/fields';
import { wordingIn } from '@intercity/core/words/page-wording';
import { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import type { Module } from '../../../kernel/module';
import { dayPage } from './day-page';
import { unknownLinkPage } from './frame';
import { listRoutesOnSale, readSharedDay } from './shared-day.service';
import { sitemap } from './sitemap';

const sharedRoute = z
  .object({ origin: townInput, dest: townInput, date: dayInput.optional() })
  .refine(({ origin, dest }) => origin !== dest);

// A link that was cut or mangled on its way still opens its route.
const pageOptions = z.object({
  lang: languageInput.optional().catch(undefined),
  trip: idInput.optional().catch(undefined),
  skip: wholeNumberInput(0, 10_000).catch(0),
});

const siteOf = ({ protocol, host }: Request): string => `${protocol}://${host}`;

function send(response: Response, type: 'html' | 'xml' | 'text', text: string): void {
  response.type(type).vary('Accept-Encoding').set('Cache-Control', 'no-cache');
  if (response.req.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzipSync(text));
  else response.send(text);
}

export const sharedPagesModule: Module = {
  routes: [],
  pages: (context) =>
    Router()
      .get('/go/:origin/:dest{/:date}', async (request, response) => {
        const { lang, ...options } = pageOptions.parse(request.query);
        const wording = wordingIn(lang ?? languageInput.catch('fr').parse(request.acceptsLanguages('fr', 'ar', 'en')));
        const { data: route } = sharedRoute.safeParse(request.params);
        response.vary('Accept-Language');
        if (!route) return send(response.status(404), 'html', unknownLinkPage(wording));
        const visit = { ...options, site: siteOf(request), date: route.date };
        send(response, 'html', dayPage(await readSharedDay(context, route), visit, wording));
      })
      .get('/sitemap.xml', async (request, response) =>
        send(response, 'xml', sitemap(siteOf(request), await listRoutesOnSale(context))),
      )
      .get('/robots.txt', (request, response) =>
        send(response, 'text', `User-agent: *\nDisallow: /pay/\nSitemap: ${siteOf(request)}/sitemap.xml\n`),
      ),
};
