// These words stand in core because both the app and the server's pages show them.
export const tripWords = {
  fromFare: 'from {{fare}}',
  trips_one: '{{count}} trip',
  trips_other: '{{count}} trips',
  badges: {
    cheapest: 'Cheapest',
    fastest: 'Fastest',
    bestRated: 'Best rated',
  },
  vehicles: {
    coach: 'Coach',
    minibus: 'Minibus',
  },
  features: {
    air_conditioning: 'Air conditioning',
    usb: 'USB ports',
    luggage: 'Luggage included',
    pickup: 'Home pick-up',
  },
  trip: {
    daysLater_one: 'the next day',
    daysLater_other: '{{count}} days later',
    seatsLeft_one: '{{count}} seat left',
    seatsLeft_other: '{{count}} seats left',
    fewSeats_one: 'Last seat',
    fewSeats_other: 'Only {{count}} seats left',
    noRoom_one: 'No room for {{pax}}: {{count}} seat left',
    noRoom_other: 'No room for {{pax}}: {{count}} seats left',
    full: 'Full',
    free: 'Free',
    perSeat: 'per seat',
    totalFor: '{{total}} for {{pax}}',
  },
  none: {
    day: 'No direct trip on sale that day',
    full: 'No room that day for {{passengers}}',
    today: 'No more direct trips today',
    direct: 'No direct trip between these towns',
    route: 'No trip on sale between these towns',
    routeHint: 'Try a larger town nearby, or rent a vehicle.',
    nearestDays: 'Nearest days with seats',
  },
};
