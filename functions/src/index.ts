import { parseSettings } from '@/domain/common/validation';

import { accountSettingsSchema } from './account/account-settings';
import { createProductionVerifiers } from './billing/production-verifiers';
import { type CloudAdapters, createCloudFunctions } from './create-cloud-functions';
import { minAppVersionSettingsSchema } from './http/app-version';
import { createTaskQueueRunner } from './jobs/job-runner';
import { createSmtpMailer, smtpSettingsSchema } from './mail/smtp-mailer';
import { siteSettingsSchema } from './site/site-settings';
import { createS3ObjectStore, s3SettingsSchema } from './storage/s3-object-store';

const SECRET_NAMES = ['S3_SECRET_ACCESS_KEY', 'SMTP_PASSWORD'];

function createProductionAdapters(): CloudAdapters {
  return {
    objectStore: createS3ObjectStore(parseSettings(s3SettingsSchema, process.env)),
    accountSettings: parseSettings(accountSettingsSchema, process.env),
    siteSettings: parseSettings(siteSettingsSchema, process.env),
    minAppVersion: parseSettings(minAppVersionSettingsSchema, process.env),
    receiptVerifiers: createProductionVerifiers(process.env),
    jobRunner: createTaskQueueRunner('runPublishingJob'),
    mailer: createSmtpMailer(parseSettings(smtpSettingsSchema, process.env)),
  };
}

// Cloud Run sets `K_SERVICE`. An instance that throws here fails the deployment, and the previous one keeps serving.
if (process.env.K_SERVICE) createProductionAdapters();

export const { api, admin, runPublishingJob, deleteUnusedFiles, deleteUserData } = createCloudFunctions(
  createProductionAdapters,
  SECRET_NAMES,
);
