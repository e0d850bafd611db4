import type { Area } from '../area';
import { sendNotificationSms, SMS_JOB } from './notify.service';

export const notificationsArea: Area = { jobs: { [SMS_JOB]: sendNotificationSms }, routes: [] };
