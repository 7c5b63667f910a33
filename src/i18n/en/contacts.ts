export const contacts = {
  title: 'Contacts',
  search: 'Name or mobile',
  access: {
    title: 'Choose from contacts',
    subtitle: 'They stay on this phone',
  },
  denied: {
    title: "Curlew can't see your contacts",
    message: 'You can still type a mobile number above.',
  },
  empty: 'None of your contacts has a mobile number.',
  noMatch: {
    title: 'No one found',
    message:
      'Type their full mobile number. For an overseas one, start with +.',
  },
} as const;
