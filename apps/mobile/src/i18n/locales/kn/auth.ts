import type { Translation } from '@/i18n/resources';

export const auth: Translation['auth'] = {
  welcome: { tagline: 'ಮನೆ ಬಾಗಿಲಿಗೇ ಆಟೋ, ಟ್ಯಾಕ್ಸಿ.\nಪೀಕ್ ಸಮಯದ ಚಾರ್ಜ್ ಇಲ್ಲ.', chooseLanguage: 'ನಿಮ್ಮ ಭಾಷೆ ಆರಿಸಿ' },
  phone: {
    title: 'ನಿಮ್ಮ ಮೊಬೈಲ್ ನಂಬರ್',
    instruction: 'SMS ಮೂಲಕ {{codeLength}} ಅಂಕಿಯ OTP ಕಳಿಸುತ್ತೇವೆ.',
    label: 'ಮೊಬೈಲ್ ನಂಬರ್',
    submit: 'OTP ಪಡೆಯಿರಿ',
  },
  code: {
    title: 'OTP ಹಾಕಿ',
    instruction: '{{phone}} ನಂಬರ್‌ಗೆ SMS ಕಳಿಸಿದ್ದೇವೆ.',
    label: 'ಲಾಗಿನ್ OTP',
    submit: 'ಲಾಗಿನ್',
    resend: 'ಹೊಸ OTP ಕಳಿಸಿ',
    resendCountdown: '{{time}} ನಂತರ ಹೊಸ OTP ಕೇಳಬಹುದು',
    resent: 'ಹೊಸ OTP ಕಳಿಸಿದ್ದೇವೆ.',
  },
  role: {
    title: 'ನಿಮ್ಮ ಬಗ್ಗೆ',
    question: 'Tipahiya ಹೇಗೆ ಬಳಸುತ್ತೀರಿ?',
    rider: { title: 'ನನಗೆ ಗಾಡಿ ಬೇಕು', description: 'ಆಟೋ, ಟ್ಯಾಕ್ಸಿ ಅಥವಾ AC ಕ್ಯಾಬ್ ಬುಕ್ ಮಾಡಿ' },
    driver: { title: 'ನಾನು ಡ್ರೈವರ್', description: 'ಲೈಸೆನ್ಸ್ ಮತ್ತು ಬ್ಯಾಡ್ಜ್ ಬೇಕು' },
    permanence: 'ಇದನ್ನು ನಂತರ ಬದಲಿಸಲು ಆಗುವುದಿಲ್ಲ.',
    required: 'ಒಂದನ್ನು ಆರಿಸಿ.',
  },
};
