import type { ComponentType, ReactNode } from 'react';

export interface StepFrameProps {
  title: string;
  subtitle: string;
  footer: ReactNode;
  children: ReactNode;
}

/** What a step of signing in stands in: a screen during onboarding, and a sheet over any other screen. */
export type StepFrame = ComponentType<StepFrameProps>;
