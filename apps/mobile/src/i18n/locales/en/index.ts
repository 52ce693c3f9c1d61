import { account } from './account';
import { auth } from './auth';
import { common } from './common';
import { driver } from './driver';
import { errors } from './errors';
import { rider } from './rider';

export const en = { account, auth, common, driver, errors, rider };
