import type { Translation } from '@/i18n/resources';

export const auth: Translation['auth'] = {
  welcome: {
    tagline: 'रिक्षा किंवा टॅक्सी, तुमच्या दारात.\nगर्दीच्या वेळी जादा चार्ज नाही.',
    chooseLanguage: 'तुमची भाषा निवडा',
  },
  phone: {
    title: 'तुमचा मोबाइल नंबर',
    instruction: 'आम्ही SMS ने {{codeLength}} अंकी OTP पाठवू.',
    label: 'मोबाइल नंबर',
    submit: 'OTP मिळवा',
  },
  code: {
    title: 'OTP टाका',
    instruction: 'आम्ही तो {{phone}} वर SMS ने पाठवला आहे.',
    label: 'लॉग इन OTP',
    submit: 'लॉग इन',
    resend: 'नवीन OTP पाठवा',
    resendCountdown: '{{time}} नंतर नवीन OTP मागवता येईल',
    resent: 'नवीन OTP पाठवला आहे.',
  },
  role: {
    title: 'तुमच्याबद्दल',
    question: 'तुम्ही Tipahiya कसे वापरणार?',
    rider: { title: 'मला गाडी हवी आहे', description: 'रिक्षा, टॅक्सी किंवा AC कॅब बुक करा' },
    driver: { title: 'मी ड्रायव्हर आहे', description: 'लायसन्स आणि बॅज लागेल' },
    permanence: 'ही निवड नंतर बदलता येणार नाही.',
    required: 'यांपैकी एक निवडा.',
  },
};
