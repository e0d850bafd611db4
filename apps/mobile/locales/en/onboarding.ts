export const onboarding = {
  tagline: 'Seats and vehicles, across Mauritania',
  promise: 'Compare carriers, pick your seat and pay by mobile money.',
  language: 'Choose your language',
  phone: {
    title: 'What is your number?',
    subtitle: 'We will text you a code to sign in. No password needed.',
    label: 'Phone number',
    hint: 'Foreign number? Start with its country code, such as {{example}}.',
    submit: 'Send the code',
  },
  code: {
    title: 'Enter the code',
    subtitle: 'Sent by SMS to {{phone}}',
    label: '6-digit code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'New code available in {{time}}',
    resent: 'A new code is on its way',
    demo: 'This is a demo: the code is {{code}}.',
  },
  name: {
    title: 'What is your name?',
    subtitle: 'It goes on your tickets and rentals.',
    label: 'Full name',
  },
  ended: {
    account_deleted: 'Your account has been deleted. This phone no longer holds any of its data.',
    signed_out: 'This phone was signed out from elsewhere, and what it kept has been erased.',
  },
  demo: {
    banner: 'Demo',
    open: 'Accounts and clock',
    about:
      'Every company and account here is fictional, and no money moves. A wallet number that ends in 0 is refused.',
    accounts: 'Demo accounts',
    history: 'Traveller with a history',
    clock: 'Move the clock forward',
  },
};
