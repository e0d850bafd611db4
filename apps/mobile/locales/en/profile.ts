export const profile = {
  language: 'Language',
  editName: 'Change my name',
  loyalty: 'Loyalty history',
  signOut: {
    action: 'Sign out',
    message: 'Your tickets will be removed from this phone. To get them back, sign in again with a network.',
  },
  alerts: {
    trip: 'Trips',
    tripHint: 'Tickets and reminders. A cancelled or moved trip is always announced.',
    rental: 'Rentals',
    rentalHint: 'Answers, pick-up and return',
    promo: 'Promotions',
    promoHint: 'Offers, now and then',
  },
  inbox: {
    bell: 'Notifications, unread: {{unread}}',
    unread: 'New',
    readAll: 'Mark all as read',
    none: 'No notifications yet',
    noneHint: 'News of your trips, rentals and refunds will be here.',
    reminder: 'Your trip leaves at {{time}}',
  },
  privacy: {
    title: 'Your data',
    hint: 'What we keep, and deleting your account',
    account: 'Phone number and name',
    accountWhy: 'To sign you in, and so that the carrier or agency that you book with can reach you.',
    passengers: 'Passengers’ names and ID numbers',
    passengersWhy: 'Optional. The carrier puts them on the list for checkpoints. ID numbers are encrypted.',
    payments: 'Payments and wallet numbers',
    paymentsWhy: 'For receipts and refunds. Wallet numbers are encrypted, and passcodes are never kept.',
    location: 'Location',
    locationWhy:
      'Only the pin that you place for a home pick-up, which the carrier sees. Live tracking follows the coach, not you.',
    messages: 'Messages, photos and reviews',
    messagesWhy: 'Only you and support see your messages and photos. Reviews are public.',
    crashes: 'Crash reports',
    crashesWhy:
      'If the app fails, a report may go to Bugsnag, with your account’s id and your phone’s model, never your number or wallet.',
  },
  deletion: {
    action: 'Delete my account',
    what: 'Within 30 days we erase your name, numbers, IDs, pins, messages and photos. Your points are lost. Payments and stars stay, without your name.',
    orders: 'Open bookings are settled first. Any that has not started on day 30 is cancelled and refunded.',
    confirm: 'Ask for deletion',
    pending: 'Your account will be deleted by {{date}}.',
    withdraw: 'Keep my account',
  },
  phones: {
    title: 'Signed-in phones',
    hint: 'Sign out one that is lost',
    subtitle: 'Lost one? Tap it to sign it out.',
    current: 'This one',
    unnamed: 'Phone or browser',
    lastUsed: 'Last used {{when}}',
    signOut: 'Sign it out',
    signOutHint:
      'Signed in on {{date}}. It loses access at once, and erases your tickets and details when it next opens the app with a network.',
    lostNumber:
      'If the SIM card is lost too, have your network block it. Support can move your account to a new number.',
  },
  move: {
    title: 'Change of number',
    hint: 'Move an account to a new SIM card',
    check:
      'First make sure that it is the owner who asks: call the old number, and ask for their last trip and the wallet that paid for it.',
    phone: 'Old number',
    newPhone: 'New number',
    effects:
      'Tickets, points and any place in a team follow the account. All its phones are signed out. An account on the new number that has ordered nothing is erased, with its messages.',
    confirm: 'Move the account',
    done: 'The account now signs in with {{phone}}.',
  },
};
