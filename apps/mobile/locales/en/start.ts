import { common } from './common';
import { commonErrorTexts as errors } from './errors/common';
import { onboarding } from './onboarding';

export const start = { common, onboarding, errors };
