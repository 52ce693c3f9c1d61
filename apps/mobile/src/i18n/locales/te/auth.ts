import type { Translation } from '@/i18n/resources';

export const auth: Translation['auth'] = {
  welcome: { tagline: 'మీ ఇంటి దగ్గరకే ఆటో, టాక్సీ.\nపీక్ టైం ఛార్జీలు లేవు.', chooseLanguage: 'మీ భాష ఎంచుకోండి' },
  phone: {
    title: 'మీ మొబైల్ నంబర్',
    instruction: 'SMS ద్వారా {{codeLength}} అంకెల OTP పంపుతాం.',
    label: 'మొబైల్ నంబర్',
    submit: 'OTP పంపండి',
  },
  code: {
    title: 'OTP ఎంటర్ చేయండి',
    instruction: '{{phone}} నంబర్‌కు SMS పంపాం.',
    label: 'లాగిన్ OTP',
    submit: 'లాగిన్',
    resend: 'కొత్త OTP పంపండి',
    resendCountdown: '{{time}} తర్వాత కొత్త OTP అడగవచ్చు',
    resent: 'కొత్త OTP పంపాం.',
  },
  role: {
    title: 'మీ గురించి',
    question: 'Tipahiya ఎలా వాడతారు?',
    rider: { title: 'నాకు బండి కావాలి', description: 'ఆటో, టాక్సీ లేదా AC క్యాబ్ బుక్ చేయండి' },
    driver: { title: 'నేను డ్రైవర్‌ని', description: 'లైసెన్స్, బ్యాడ్జ్ కావాలి' },
    permanence: 'దీన్ని తర్వాత మార్చలేరు.',
    required: 'ఒకటి ఎంచుకోండి.',
  },
};
