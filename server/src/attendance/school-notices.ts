import { defineNotice } from '../platform/push/define-notice';

export const schoolClosed = defineNotice({
  kind: 'school_closed',
  tone: 'warning',
  sms: 'ifUnfetched',
  en: { title: 'School closed', body: 'No school for {{child}} on {{dates}}: {{reason}}' },
  hi: { title: 'स्कूल बंद', body: '{{dates}} को {{child}} का स्कूल बंद है: {{reason}}' },
  bn: { title: 'স্কুল বন্ধ', body: '{{dates}} তারিখে {{child}}-এর স্কুল বন্ধ: {{reason}}' },
});

export const closureLifted = defineNotice({
  kind: 'closure_lifted',
  tone: 'warning',
  sms: 'ifUnfetched',
  en: {
    title: 'Closure withdrawn',
    body: 'The closure on {{dates}} no longer holds for {{child}}.',
  },
  hi: { title: 'बंदी वापस ली गई', body: '{{dates}} की बंदी अब {{child}} पर लागू नहीं है।' },
  bn: {
    title: 'বন্ধের ঘোষণা প্রত্যাহার',
    body: '{{dates}} তারিখের বন্ধ আর {{child}}-এর জন্য প্রযোজ্য নয়।',
  },
});

export const leaveNoted = defineNotice({
  kind: 'leave_noted',
  tone: 'info',
  sms: 'never',
  en: { title: 'Leave note', body: '{{child}} will be away on {{dates}}: {{reason}}' },
  hi: { title: 'छुट्टी की सूचना', body: '{{dates}} को {{child}} की छुट्टी है: {{reason}}' },
  bn: { title: 'ছুটির চিঠি', body: '{{child}} {{dates}} তারিখে আসবে না: {{reason}}' },
});

export const absenceWarning = defineNotice({
  kind: 'absence_warning',
  tone: 'warning',
  sms: 'ifUnfetched',
  en: {
    title: 'Check before absence notices',
    body: '{{arrived}} of {{awaited}} have arrived. Silent gates: {{gates}}. Notices go out at {{time}} unless you hold them in the app.',
  },
  hi: {
    title: 'अनुपस्थिति सूचना से पहले जाँचें',
    body: '{{awaited}} में से {{arrived}} पहुँचे हैं। संपर्क से बाहर गेट: {{gates}}। ऐप में न रोकने पर सूचनाएँ {{time}} पर जाएँगी।',
  },
  bn: {
    title: 'অনুপস্থিতির বার্তার আগে দেখুন',
    body: '{{awaited}} জনের মধ্যে {{arrived}} জন এসেছে। যোগাযোগহীন গেট: {{gates}}। অ্যাপে আটকে না রাখলে বার্তা {{time}}-এ যাবে।',
  },
});
