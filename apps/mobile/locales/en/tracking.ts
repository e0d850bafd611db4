export const tracking = {
  title: 'Live tracking',
  live: 'Live',
  delayed: 'Position delayed',
  delayedHint: 'The vehicle may be out of network range. This is where it was {{age}}.',
  hidden: 'No recent position',
  lastSeen: 'Last seen at {{time}}, {{age}}. Nearest town: {{town}}.',
  eta: 'Estimated arrival',
  reaches: 'Expected at {{town}}',
  lateArrival: 'Expected to arrive at {{expected}}, instead of {{published}}.',
  planned: 'Scheduled arrival',
  left: 'Road left',
  km: '{{km}} km',
  updated: 'Updated',
  justNow: 'just now',
  ago: '{{duration}} ago',
  map: 'The vehicle on its way to {{town}}',
  unavailable: {
    too_early: {
      title: 'Tracking has not started',
      message: 'It opens an hour before departure: {{when}}.',
    },
    no_position: {
      title: 'No position yet',
      message: 'The map appears as soon as the driver shares a position.',
    },
    arrived: {
      title: 'This trip is over',
      message: 'Tracking stops on arrival.',
    },
    cancelled: {
      title: 'This trip is cancelled',
      message: 'Your ticket shows its refund.',
    },
  },
};
