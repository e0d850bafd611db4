export const journey = {
  "title": "Your journey",
  "short": "Journey",
  "named": "Journey {{towns}}",
  "arrow": "→",
  "steps_one": "{{count}} step",
  "steps_other": "{{count}} steps",
  "timeline": "Step by step",
  "total": "Journey total",
  "toPay": "of which {{amount}} is still to pay",
  "afterRefund": "after a refund of {{amount}}",
  "refund": "Refund: {{amount}}",
  "wait": "{{duration}} in {{town}}",
  "moved": "Time changed",
  "movedFrom": "Was {{when}}",
  "withDriver": "With a driver",
  "selfDrive": "Without a driver",
  "rentalTimes": "From {{time}} until {{until}}",
  "track": "Track",
  "empty": "Nothing is booked on this journey",
  "effect": {
    "stranded": "No trip leads here any more",
    "missed": "You would arrive too late",
    "overrun": "Ends too late for the departure"
  },
  "nextLeg": {
    "action": "Book the second ticket",
    "unbooked": "Not booked yet",
    "offSale": "No longer on sale: choose another",
    "notCounted": "without the second ticket"
  },
  "advice": {
    "cancelled": "{{route}} is cancelled",
    "moved": "{{route}} has a new time",
    "replaced": "{{route}} does not fit the rest",
    "why": {
      "cancelled": "{{carrier}} cancelled the departure of {{when}}. Your refund is {{amount}}; the receipt shows its state.",
      "moved": "{{carrier}} now leaves on {{when}}, in place of {{was}}. Your ticket stays valid.",
      "replaced": "Your new trip with {{carrier}} leaves on {{when}}."
    },
    "affects_one": "This affects {{count}} other booking",
    "affects_other": "This affects {{count}} other bookings",
    "effect": {
      "stranded": "{{name}}, {{when}}",
      "missed": "{{name}}, {{when}}: you would arrive too late",
      "overrun": "{{name}}, until {{when}}: too late for this departure"
    },
    "restHolds": "Your other bookings are not affected.",
    "twoTickets": "You have another booking on this route. Cancel this one if you no longer need it.",
    "open": "See my options",
    "alternatives": "Take another trip",
    "fits": "Fits the rest of your journey",
    "clashes": "Clashes with {{names}}"
  },
  "rest": {
    "title": "Or cancel the rest",
    "free": "Free to cancel until {{when}}",
    "late": "Free cancellation has ended: the {{amount}} paid is not refunded",
    "unpaid": "Not paid, so it costs nothing",
    "total": "You would get back",
    "action_one": "Cancel this booking",
    "action_other": "Cancel these {{count}} bookings",
    "warning": "This cannot be undone. Refunds go to the wallets that paid.",
    "done": "The rest of the journey is cancelled."
  },
  "offers": {
    "vehicles": "A vehicle in {{town}}",
    "freeFrom": "Free from {{start}} to {{end}}",
    "free_one": "{{count}} available",
    "free_other": "{{count}} available",
    "fromPerDay": "from {{amount}} a day",
    "getThere": "Get there: {{route}}",
    "comeBack": "Come back: {{route}}",
    "noTrip": "No direct trip has room around then.",
    "allTrips": "Other days and trips"
  },
  "party": {
    "title": "Seats, or a vehicle of your own?",
    "oneWay": "one way",
    "perDay": "a day",
    "perPerson": "{{amount}} each",
    "noSeats": "None left",
    "covers": "The price covers the vehicle and its driver for 24 hours from {{start}}, from and back to {{town}}. A longer trip takes more days. Fuel and the deposit are not part of it.",
    "open": "See this vehicle"
  },
  "list": {
    "title": "My bookings",
    "upcoming": "Upcoming",
    "past": "Past",
    "kind": {
      "all": "All",
      "booking": "Trips",
      "rental": "Rentals"
    },
    "again": "Book again",
    "none": {
      "upcoming": "Nothing coming up",
      "past": "Nothing here yet",
      "hint": "Your tickets and rentals are kept here, and open without a network."
    },
    "find": {
      "booking": "Find a trip",
      "rental": "Find a vehicle"
    }
  }
};
