import { defineNotice } from '../platform/push/define-notice';

export const applied = defineNotice({
  kind: 'volunteer_applied',
  tone: 'info',
  sms: 'never',
  en: { title: 'New volunteer', body: '{{name}} asks the school to verify them.' },
  hi: { title: 'नए स्वयंसेवक', body: '{{name}} ने स्कूल से सत्यापन माँगा है।' },
  bn: { title: 'নতুন স্বেচ্ছাসেবক', body: '{{name}} স্কুলের কাছে যাচাই চেয়েছেন।' },
});

export const verified = defineNotice({
  kind: 'volunteer_verified',
  tone: 'good',
  sms: 'never',
  en: { title: 'You are a verified volunteer', body: 'Go on duty to get requests for help.' },
  hi: { title: 'आप सत्यापित स्वयंसेवक हैं', body: 'मदद के अनुरोध पाने के लिए ड्यूटी पर आएँ।' },
  bn: { title: 'আপনি যাচাই করা স্বেচ্ছাসেবক', body: 'সাহায্যের অনুরোধ পেতে ডিউটি চালু করুন।' },
});

export const revoked = defineNotice({
  kind: 'volunteer_revoked',
  tone: 'warning',
  sms: 'never',
  en: { title: 'You are not verified', body: 'The school declined or ended your verification.' },
  hi: { title: 'आप सत्यापित नहीं हैं', body: 'स्कूल ने आपका सत्यापन अस्वीकार या समाप्त किया।' },
  bn: { title: 'আপনি যাচাই করা নন', body: 'স্কুল আপনার যাচাই প্রত্যাখ্যান বা বাতিল করেছে।' },
});
