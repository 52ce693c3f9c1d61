import type { Translation } from '@/i18n/resources';

export const auth: Translation['auth'] = {
  welcome: {
    tagline: 'ऑटो या टैक्सी, आपके दरवाज़े पर।\nपीक टाइम का कोई चार्ज नहीं।',
    chooseLanguage: 'अपनी भाषा चुनें',
  },
  phone: {
    title: 'आपका मोबाइल नंबर',
    instruction: 'हम SMS से {{codeLength}} अंकों का OTP भेजेंगे।',
    label: 'मोबाइल नंबर',
    submit: 'OTP पाएँ',
  },
  code: {
    title: 'OTP डालें',
    instruction: 'हमने इसे {{phone}} पर SMS से भेजा है।',
    label: 'लॉग इन OTP',
    submit: 'लॉग इन',
    resend: 'नया OTP भेजें',
    resendCountdown: '{{time}} बाद नया OTP मँगा सकते हैं',
    resent: 'नया OTP भेज दिया है।',
  },
  role: {
    title: 'आपके बारे में',
    question: 'आप Tipahiya कैसे इस्तेमाल करेंगे?',
    rider: { title: 'मुझे गाड़ी चाहिए', description: 'ऑटो, टैक्सी या AC कैब बुक करें' },
    driver: { title: 'मैं ड्राइवर हूँ', description: 'लाइसेंस और बैज ज़रूरी है' },
    permanence: 'इसे बाद में बदल नहीं सकेंगे।',
    required: 'इनमें से एक चुनें।',
  },
};
