import type { Module } from '../../kernel/module';
import { journeysModule } from './journeys.routes';

export const journeysModules: readonly Module[] = [journeysModule];
