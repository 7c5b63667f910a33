// The accounts that server/dev/seeds creates.

export const SEEDED_TRAVELLER = {
  email: 'mia@example.com',
  password: 'wattle-harbour-42',
};

export const SEEDED_OPERATOR = {
  email: 'operator@curlew.example',
  password: 'banksia-lookout-17',
};
