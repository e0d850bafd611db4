import type { Module } from '../module';
import { journeysModule } from './journeys.routes';

export const journeysModules: readonly Module[] = [journeysModule];
