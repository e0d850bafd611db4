import { Router } from 'express';

/** The published phone app, as each system knows it. */
export interface PhoneApp {
  id: string;
  androidCertificates?: string[];
  appleTeamId?: string;
}

/** A phone hands this server's links to the app only once the server has named that app. */
export function appLinks({ id, androidCertificates, appleTeamId }: PhoneApp): Router {
  const router = Router();
  const publish = (name: string, statement: object): void =>
    void router.get(`/.well-known/${name}`, (_request, response) => void response.json(statement));
  if (androidCertificates) {
    const target = { namespace: 'android_app', package_name: id, sha256_cert_fingerprints: androidCertificates };
    publish('assetlinks.json', [{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
  }
  if (appleTeamId) {
    const components = [{ '/': '/go/*' }, { '/': '/app/*' }];
    publish('apple-app-site-association', {
      applinks: { details: [{ appIDs: [`${appleTeamId}.${id}`], components }] },
    });
  }
  return router;
}
