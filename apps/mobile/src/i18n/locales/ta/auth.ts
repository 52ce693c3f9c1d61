import type { Translation } from '@/i18n/resources';

export const auth: Translation['auth'] = {
  welcome: {
    tagline: 'வாசலுக்கே ஆட்டோ, டாக்ஸி.\nபீக் நேரக் கட்டணம் இல்லை.',
    chooseLanguage: 'மொழியைத் தேர்வு செய்யுங்கள்',
  },
  phone: {
    title: 'மொபைல் எண்',
    instruction: '{{codeLength}} இலக்க OTP-யை SMS-இல் அனுப்புவோம்.',
    label: 'மொபைல் எண்',
    submit: 'OTP அனுப்பு',
  },
  code: {
    title: 'OTP உள்ளிடுங்கள்',
    instruction: '{{phone}} எண்ணுக்கு SMS அனுப்பியுள்ளோம்.',
    label: 'லாகின் OTP',
    submit: 'லாகின்',
    resend: 'புதிய OTP அனுப்பு',
    resendCountdown: '{{time}} கழித்து புதிய OTP கேட்கலாம்',
    resent: 'புதிய OTP அனுப்பியுள்ளோம்.',
  },
  role: {
    title: 'உங்களைப் பற்றி',
    question: 'Tipahiya-வில் நீங்கள் யார்?',
    rider: { title: 'நான் பயணி', description: 'ஆட்டோ, டாக்ஸி, ஏசி கார் புக் செய்ய' },
    driver: { title: 'நான் டிரைவர்', description: 'லைசென்ஸ், பேட்ஜ் தேவை' },
    permanence: 'இதைப் பிறகு மாற்ற முடியாது.',
    required: 'ஒன்றைத் தேர்வு செய்யுங்கள்.',
  },
};
