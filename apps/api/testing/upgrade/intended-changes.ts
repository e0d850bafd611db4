/** Where today's answers may differ from the old release's, each with its reason. They match lines of `differences`. */
export const INTENDED_CHANGES: RegExp[] = [
  // A notification is stored as a key with facts, and may be reworded. Its figures are checked apart.
  /\/notifications\S*\.(title|body) was/,
  // Cash is now a payment, which a counter sale's file lists with its refund.
  /\/support\/orders\/(counter|soldInBulk)\w+\.(paymentId was null|payments\[\w+\] was undefined|refundedMRU was "0")/,
  // An account now shows the tickets that a counter sold to its number.
  /\/(orders|bookings|me\/agenda)\S*\.(items|upcoming)\[counter\w+\] was undefined/,
  // A cancelled trip now lists the passengers that it had.
  /\/manifest\.(passengers\[\d\] was undefined, is .*"(tripCancelled|counterRefund\w+)"|passengerCount was 0, is 4$)/,
  // The active rental is past its end, and its vehicle now stays unavailable until it is back.
  /\/(fleet|vehicles)\/\S+\.(blocks|unavailable)\[\S+\] was undefined, is .*"start":"2026-12-14T09:00/,
];
