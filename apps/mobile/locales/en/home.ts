export const home = {
  greeting: 'Hello',
  mode: 'Travel or rent',
  travel: 'Travel',
  rent: 'Rent',
  notifications: 'Notifications',
  pointsWorth: 'Worth {{amount}} off a seat or a rental',
  pointsHint: 'Earn 1 point for every 100 MRU paid',
  "seeAll": "See all",
  "now": {
    "pay": {
      "booking": "Your seats are held",
      "rental": "Your rental is accepted"
    },
    "paying": "Your payment is under way",
    "followPayment": "Follow the payment",
    "board": "Leaves in {{duration}}",
    "boardNow": "Time to board",
    "aboard": "You are on board",
    "track": "On the road",
    "arrives": "Due at {{time}}",
    "ticket": "Show the ticket",
    "collect": "To collect on {{when}}",
    "return": "To return by {{when}}",
    "reservation": "See the reservation",
    "rearrange": "Your journey has changed",
    "next_leg": "One more ticket to buy"
  }
};
