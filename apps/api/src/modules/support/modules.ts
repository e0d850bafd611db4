import type { Module } from '../../kernel/module';
import { deskModule } from './desk/desk.routes';
import { threadsModule } from './threads/threads.routes';
import { deletionModule } from './deletion/deletion.routes';
import { newNumberModule } from './new-number/new-number.routes';

export const supportModules: readonly Module[] = [threadsModule, deskModule, deletionModule, newNumberModule];
