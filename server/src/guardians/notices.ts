import { defineNotice } from '../platform/push/define-notice';

export const personAdded = defineNotice({
  kind: 'pickup_list_added',
  tone: 'warning',
  sms: 'ifUnfetched',
  en: {
    title: 'Pickup list changed',
    body: '{{person}} can now collect {{child}}. If this is wrong, call the school.',
  },
  hi: {
    title: 'पिकअप सूची बदली',
    body: '{{person}} अब {{child}} को ले जा सकते हैं। यदि यह गलत है तो स्कूल को फ़ोन करें।',
  },
  bn: {
    title: 'পিকআপ তালিকা বদলেছে',
    body: '{{person}} এখন {{child}}-কে নিয়ে যেতে পারবেন। এটি ভুল হলে স্কুলে ফোন করুন।',
  },
});

export const personChanged = defineNotice({
  kind: 'pickup_list_changed',
  tone: 'warning',
  sms: 'ifUnfetched',
  en: {
    title: 'Pickup list changed',
    body: 'The details of {{person}} on the list for {{child}} were changed.',
  },
  hi: { title: 'पिकअप सूची बदली', body: '{{child}} की सूची में {{person}} का विवरण बदला गया।' },
  bn: {
    title: 'পিকআপ তালিকা বদলেছে',
    body: '{{child}}-এর তালিকায় {{person}}-এর তথ্য বদলানো হয়েছে।',
  },
});

export const personRemoved = defineNotice({
  kind: 'pickup_list_removed',
  tone: 'warning',
  sms: 'ifUnfetched',
  en: { title: 'Pickup list changed', body: '{{person}} can no longer collect {{child}}.' },
  hi: { title: 'पिकअप सूची बदली', body: '{{person}} अब {{child}} को नहीं ले जा सकते।' },
  bn: { title: 'পিকআপ তালিকা বদলেছে', body: '{{person}} আর {{child}}-কে নিয়ে যেতে পারবেন না।' },
});

export const primaryChanged = defineNotice({
  kind: 'primary_guardian_changed',
  tone: 'info',
  sms: 'ifUnfetched',
  en: { title: 'Primary guardian', body: '{{person}} is now the primary guardian of {{child}}.' },
  hi: { title: 'मुख्य अभिभावक', body: '{{person}} अब {{child}} के मुख्य अभिभावक हैं।' },
  bn: { title: 'প্রধান অভিভাবক', body: '{{person}} এখন {{child}}-এর প্রধান অভিভাবক।' },
});

export const blockedPersonProposed = defineNotice({
  kind: 'blocked_person_proposed',
  tone: 'danger',
  sms: 'ifUnfetched',
  en: {
    title: 'Custody block',
    body: 'A guardian tried to add a blocked number to the list for {{child}}.',
  },
  hi: {
    title: 'कस्टडी रोक',
    body: 'एक अभिभावक ने {{child}} की सूची में रोका गया नंबर जोड़ने की कोशिश की।',
  },
  bn: {
    title: 'হেফাজত নিষেধ',
    body: 'একজন অভিভাবক {{child}}-এর তালিকায় নিষিদ্ধ নম্বর যোগ করার চেষ্টা করেছেন।',
  },
});

export const photoProposed = defineNotice({
  kind: 'guardian_photo_proposed',
  tone: 'info',
  sms: 'never',
  en: { title: 'Photo to approve', body: '{{person}} sent a photo for collecting {{child}}.' },
  hi: { title: 'स्वीकृति के लिए फ़ोटो', body: '{{person}} ने {{child}} को लेने के लिए फ़ोटो भेजी है।' },
  bn: { title: 'অনুমোদনের জন্য ছবি', body: '{{person}} {{child}}-কে নিতে আসার জন্য ছবি পাঠিয়েছেন।' },
});

export const photoDeclined = defineNotice({
  kind: 'guardian_photo_declined',
  tone: 'warning',
  sms: 'never',
  en: {
    title: 'Photo not approved',
    body: 'The school did not approve your photo for collecting {{child}}. Send another, or visit the office.',
  },
  hi: {
    title: 'फ़ोटो स्वीकृत नहीं हुई',
    body: 'स्कूल ने {{child}} को लेने के लिए आपकी फ़ोटो स्वीकृत नहीं की। दूसरी भेजें या कार्यालय आएँ।',
  },
  bn: {
    title: 'ছবি অনুমোদিত হয়নি',
    body: '{{child}}-কে নিতে আসার জন্য আপনার ছবি স্কুল অনুমোদন করেনি। অন্য ছবি পাঠান বা অফিসে আসুন।',
  },
});
