import * as z from 'zod';
import { readOfficePhone } from '../../rules/phone';
import { defineCall } from '../common/call';
import { idInput, lineInput, optionalLineInput, reject, townInput } from '../common/fields';
import { COMPANY_STAFF, organization } from './organizations';
import { storedPhoto } from './photos';

export const officeInput = z.object({
  city: townInput,
  address: lineInput(200),
  addressAr: optionalLineInput(200).optional(),
});
const officesInput = z.array(officeInput).max(50);

export const companyDetails = z.object({
  name: lineInput(80),
  /** Empty for none. */
  nameAr: optionalLineInput(80),
  city: townInput,
  phone: lineInput(64).transform((text, context) => readOfficePhone(text) ?? reject(context, 'invalid_phone')),
});

export const getCompany = defineCall({
  summary: 'The caller’s company, as travellers see it',
  method: 'GET',
  path: '/org',
  access: COMPANY_STAFF,
  level: 'driver',
  response: organization,
});

export const editCompany = defineCall({
  summary: 'Change the details that are given; with `expectedOffices`, only if no one else has changed the offices',
  method: 'PATCH',
  path: '/org',
  access: COMPANY_STAFF,
  level: 'manager',
  body: companyDetails
    .extend({ logo: idInput.nullable(), offices: officesInput, expectedOffices: officesInput })
    .partial(),
  response: organization,
});

export const uploadLogo = defineCall({
  summary: 'Upload a picture for the company’s `logo`: JPEG, PNG or WebP',
  method: 'POST',
  path: '/org/logos',
  access: COMPANY_STAFF,
  level: 'manager',
  upload: 'photo',
  response: storedPhoto,
  status: 201,
});
