import { identityModules } from './identity';
import { journeysModules } from './journeys';
import { rentalModules } from './rental';
import { salesModules } from './sales';
import { supportModules } from './support';
import { transportModules } from './transport';
import type { Module } from '../kernel/module';

export const AREA_MODULES: readonly Module[] = [
  ...identityModules,
  ...salesModules,
  ...transportModules,
  ...rentalModules,
  ...journeysModules,
  ...supportModules,
];
