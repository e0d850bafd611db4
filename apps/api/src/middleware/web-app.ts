import express, { Router } from 'express';
import { WEB_APP_DIR } from '../config/paths';

/** The app's web build, under /app. A path that is not a file is one of its screens. */
export function webApp(): Router {
  return Router()
    .get('/', (_request, response) => response.redirect('/app/'))
    .use('/app', express.static(WEB_APP_DIR, { dotfiles: 'allow' }))
    .get(/^\/app\/[^.]*$/, (_request, response) => response.sendFile('index.html', { root: WEB_APP_DIR }));
}
