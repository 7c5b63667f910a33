export const studentId = {
  title: 'Student ID',
  card: {
    type: 'Student',
    portrait: 'Photo of {{legalName}}',
    status: 'Status',
    qrCode: 'Student ID QR code',
    qrCodeHint: 'Show this to claim student prices',
  },
  fields: {
    institution: 'Institution',
    idNumber: 'ID number',
    validUntil: 'Valid until',
    photo: 'Your photo',
    document: 'Enrolment document',
  },
  states: {
    pending: 'Pending',
    approved: 'Approved',
    rejected: 'Not approved',
    expired: 'Expired',
    revoked: 'Cancelled',
  },
  intro: {
    title: 'Pay student prices',
    message:
      'Carry a student ID that works offline. You need two things to apply.',
    photoTitle: 'A photo of you',
    photoMessage: 'A clear selfie is fine',
    documentTitle: 'Proof of enrolment',
    documentMessage: 'With your name and end date',
    action: 'Apply for a student ID',
  },
  pending: {
    title: "We're reviewing your student ID",
    message:
      "We'll let you know once it's approved, and your QR code will appear here.",
    action: 'Edit application',
  },
  rejected: {
    title: "Your student ID wasn't approved",
    message: 'Check your details and document, then apply again.',
    action: 'Apply again',
  },
  expired: {
    title: 'Your student ID has expired',
    message: 'Still studying? Upload a current enrolment document to renew it.',
    action: 'Upload a new document',
  },
  revoked: {
    title: "We've cancelled your student ID",
    message: 'Still studying? Apply again with a current enrolment document.',
    action: 'Apply again',
  },
  renewal: {
    action: 'Renew or update',
    pending: {
      title: "We're reviewing your renewal",
      message: 'Keep using this ID in the meantime.',
      action: 'Edit renewal',
    },
    rejected: {
      title: "We couldn't approve your renewal",
      message: 'This ID still works, and you can apply again.',
    },
    expired: {
      title: 'Your renewal is out of date',
      message: 'This ID still works. Apply again with a current document.',
    },
  },
  application: {
    title: 'Student application',
    intro: 'Enter your details as they appear on your enrolment document.',
    institutionRequired: 'Enter your school, TAFE or university',
    idNumberRequired: 'Enter your student number',
    validUntilRequired: 'Choose when your enrolment ends',
    submit: 'Send application',
  },
  correction: {
    title: 'Edit application',
    intro: "Change only what's wrong. You keep your place in the queue.",
    submit: 'Send changes',
    reviewedTitle: 'Your application is no longer in review',
    reviewedMessage:
      'Close this to see the result, or add both files to apply again.',
  },
  files: {
    photo: {
      emptyTitle: 'Add a clear photo of your face',
      emptyHint: 'It goes on your student ID',
      sentTitle: 'The photo you sent',
      sentHint: 'Keep it, or replace it',
      required: 'Add a photo of yourself',
    },
    document: {
      emptyTitle: 'Add proof of enrolment',
      emptyHint: 'A PDF or picture, up to {{maxSize}}',
      sentTitle: 'The document you sent',
      sentHint: 'Keep it, or replace it (up to {{maxSize}})',
      required: 'Add your enrolment document',
    },
    preview: 'Preview of your photo',
    ready: 'Ready to send',
  },
} as const;
