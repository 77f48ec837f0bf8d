import { Platform } from 'react-native';

import type { AccountServices } from './accountServices';
import { appleSignIn } from './appleSignIn';
import { createGoogleSignIn } from './googleSignIn';
import { createStoreBilling } from './storeBilling';
import { storeBillingModule } from '../../../modules/store-billing';
import { getRequiredSetting } from '../settings';

export function createAccountServices(): AccountServices {
  const isIos = Platform.OS === 'ios';
  const googleClientId = getRequiredSetting(
    isIos ? 'LEAPMARK_GOOGLE_IOS_CLIENT_ID' : 'LEAPMARK_GOOGLE_ANDROID_CLIENT_ID',
  );
  return {
    billing: createStoreBilling(storeBillingModule),
    googleSignIn: createGoogleSignIn(googleClientId),
    appleSignIn: isIos ? appleSignIn : null,
    legalUrls: {
      terms: getRequiredSetting('LEAPMARK_TERMS_URL'),
      privacy: getRequiredSetting('LEAPMARK_PRIVACY_URL'),
    },
  };
}
