import type { Translation } from '@/i18n/resources';
import { account } from './account';
import { auth } from './auth';
import { common } from './common';
import { driver } from './driver';
import { errors } from './errors';
import { rider } from './rider';

export const kn: Translation = { account, auth, common, driver, errors, rider };
