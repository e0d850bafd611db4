import type { Module } from '../module';
import { supportModule } from './support.routes';
import { deletionModule } from './deletion/deletion.routes';
import { newNumberModule } from './new-number/new-number.routes';

export const supportModules: readonly Module[] = [supportModule, deletionModule, newNumberModule];
