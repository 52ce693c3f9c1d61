export const auth = {
  welcome: {
    tagline: 'An auto or a taxi at your door.\nNo peak-time charges.',
    chooseLanguage: 'Choose your language',
  },
  phone: {
    title: 'Your mobile number',
    instruction: 'We will send you a {{codeLength}}-digit code by SMS.',
    label: 'Mobile number',
    submit: 'Get code',
  },
  code: {
    title: 'Enter the code',
    instruction: 'We sent it by SMS to {{phone}}.',
    label: 'Sign-in code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendCountdown: 'You can ask for a new code in {{time}}',
    resent: 'We sent a new code.',
  },
  role: {
    title: 'About you',
    question: 'How will you use Tipahiya?',
    rider: { title: 'I need rides', description: 'Book an auto, a taxi or an AC cab' },
    driver: { title: 'I am a driver', description: 'Needs your licence and badge' },
    permanence: 'This choice cannot be changed later.',
    required: 'Choose one of these.',
  },
};
