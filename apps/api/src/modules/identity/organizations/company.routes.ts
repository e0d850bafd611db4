import { editCompany, getCompany, uploadLogo } from '@intercity/core/contract/identity/company';
import { transact } from '../../../kernel/context';
import type { Module } from '../../../kernel/module';
import { route } from '../../../kernel/route';
import { storePhoto } from '../photos/photos.service';
import { changeCompany, readCompany } from './company.service';

export const companyModule: Module = {
  routes: [
    route(getCompany, (context, { caller }) => readCompany(context, caller.orgId)),
    route(editCompany, (context, { caller, body }) => transact(context, (tx) => changeCompany(tx, caller, body))),
    route(uploadLogo, async (context, { caller, file }) => ({
      id: await storePhoto(context, { agencyId: caller.orgId }, file),
    })),
  ],
};
