export const fleet = {
  photos: {
    take: 'Camera',
    choose: 'Gallery',
    sending: 'Sending: {{percent}}%',
    progress: 'Sending the photo',
    drop: 'Leave this photo out',
    numbered: 'Photo {{number}}',
    makeCover: '{{name}}: use as the cover',
    tooMany: 'Some photos were left out. The limit is {{max}}.',
    cameraOff: 'The camera is off for this app. You can choose photos from the gallery.',
  },
};
