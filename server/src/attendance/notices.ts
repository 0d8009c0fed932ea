import { clockTimeOf, dayOf } from '@school-safety/core/common';
import { defineNotice } from '../platform/push/define-notice';

/** As dates are written in India, and alike in each language: 07/01/2027. */
export const shortDate = (day: string): string => day.split('-').reverse().join('/');

/** A queue can sync days late, and a bare time would then read as today's. */
export function timeInText(at: Date, now: Date, timeZone: string): string {
  const [time, day] = [clockTimeOf(at, timeZone), dayOf(at, timeZone)];
  return day === dayOf(now, timeZone) ? time : `${time} (${shortDate(day)})`;
}

export const shortRange = ({ fromDay, toDay }: { fromDay: string; toDay: string }): string =>
  fromDay === toDay ? shortDate(fromDay) : `${shortDate(fromDay)} - ${shortDate(toDay)}`;

const CORRECTION = { en: 'Correction', hi: 'सुधार', bn: 'সংশোধন' } as const;

export const passageNotices = {
  passed: {
    entry: defineNotice({
      kind: 'entered',
      tone: 'good',
      sms: 'routine',
      en: { title: 'Entered', body: '{{child}} entered school at {{time}}, {{gate}}.' },
      hi: { title: 'स्कूल में प्रवेश', body: '{{child}} ने {{time}} पर स्कूल में प्रवेश किया, {{gate}}।' },
      bn: { title: 'স্কুলে প্রবেশ', body: '{{child}} {{time}}-এ স্কুলে ঢুকেছে, {{gate}}।' },
    }),
    exit: defineNotice({
      kind: 'exited',
      tone: 'info',
      sms: 'routine',
      en: { title: 'Left school', body: '{{child}} left school at {{time}}, {{gate}}.' },
      hi: { title: 'स्कूल से प्रस्थान', body: '{{child}} ने {{time}} पर स्कूल से प्रस्थान किया, {{gate}}।' },
      bn: { title: 'স্কুল থেকে প্রস্থান', body: '{{child}} {{time}}-এ স্কুল থেকে বেরিয়েছে, {{gate}}।' },
    }),
  },
  retimed: {
    entry: defineNotice({
      kind: 'entry_retimed',
      tone: 'info',
      sms: 'routine',
      en: { title: CORRECTION.en, body: '{{child}} entered school at {{time}}, not {{was}}.' },
      hi: { title: CORRECTION.hi, body: '{{child}} के प्रवेश का समय {{time}} है, {{was}} नहीं।' },
      bn: { title: CORRECTION.bn, body: '{{child}} স্কুলে ঢুকেছে {{time}}-এ, {{was}}-এ নয়।' },
    }),
    exit: defineNotice({
      kind: 'exit_retimed',
      tone: 'info',
      sms: 'routine',
      en: { title: CORRECTION.en, body: '{{child}} left school at {{time}}, not {{was}}.' },
      hi: { title: CORRECTION.hi, body: '{{child}} के प्रस्थान का समय {{time}} है, {{was}} नहीं।' },
      bn: { title: CORRECTION.bn, body: '{{child}} স্কুল থেকে বেরিয়েছে {{time}}-এ, {{was}}-এ নয়।' },
    }),
  },
  withdrawn: {
    entry: defineNotice({
      kind: 'entry_withdrawn',
      tone: 'warning',
      sms: 'routine',
      en: {
        title: CORRECTION.en,
        body: 'The entry of {{child}} at {{time}} was recorded by mistake.',
      },
      hi: { title: CORRECTION.hi, body: '{{time}} पर {{child}} का प्रवेश गलती से दर्ज हुआ था।' },
      bn: { title: CORRECTION.bn, body: '{{time}}-এ {{child}}-এর প্রবেশ ভুল করে নথিভুক্ত হয়েছিল।' },
    }),
    exit: defineNotice({
      kind: 'exit_withdrawn',
      tone: 'warning',
      sms: 'routine',
      en: {
        title: CORRECTION.en,
        body: 'The exit of {{child}} at {{time}} was recorded by mistake.',
      },
      hi: { title: CORRECTION.hi, body: '{{time}} पर {{child}} का प्रस्थान गलती से दर्ज हुआ था।' },
      bn: { title: CORRECTION.bn, body: '{{time}}-এ {{child}}-এর প্রস্থান ভুল করে নথিভুক্ত হয়েছিল।' },
    }),
  },
};

export const markedPresent = defineNotice({
  kind: 'marked_present',
  tone: 'good',
  sms: 'routine',
  en: { title: 'In school', body: 'The school marked {{child}} present at {{time}}.' },
  hi: { title: 'स्कूल में उपस्थित', body: 'स्कूल ने {{time}} पर {{child}} को उपस्थित दर्ज किया।' },
  bn: { title: 'স্কুলে উপস্থিত', body: 'স্কুল {{time}}-এ {{child}}-কে উপস্থিত হিসেবে নথিভুক্ত করেছে।' },
});

export const markedAway = defineNotice({
  kind: 'marked_away',
  tone: 'danger',
  sms: 'ifUnfetched',
  en: {
    title: CORRECTION.en,
    body: 'At {{time}} the school marked {{child}} as not in school. If you did not expect this, call the school.',
  },
  hi: {
    title: CORRECTION.hi,
    body: 'स्कूल ने {{time}} पर दर्ज किया कि {{child}} स्कूल में नहीं है। यदि यह अपेक्षित नहीं था तो स्कूल को फ़ोन करें।',
  },
  bn: {
    title: CORRECTION.bn,
    body: 'স্কুল {{time}}-এ নথিভুক্ত করেছে যে {{child}} স্কুলে নেই। এটি অপ্রত্যাশিত হলে স্কুলে ফোন করুন।',
  },
});

export const absent = defineNotice({
  kind: 'absent',
  tone: 'danger',
  sms: 'ifUnfetched',
  en: {
    title: 'Absent',
    body: 'No entry was recorded for {{child}} by {{time}} today. If you expect them to be there, call the school.',
  },
  hi: {
    title: 'अनुपस्थित',
    body: 'आज {{time}} तक {{child}} का प्रवेश दर्ज नहीं हुआ। यदि बच्चे को स्कूल में होना चाहिए तो स्कूल को फ़ोन करें।',
  },
  bn: {
    title: 'অনুপস্থিত',
    body: 'আজ {{time}} পর্যন্ত {{child}}-এর প্রবেশ নথিভুক্ত হয়নি। ওর স্কুলে থাকার কথা হলে স্কুলে ফোন করুন।',
  },
});

export const enteredAfterAll = defineNotice({
  kind: 'entered_after_absence',
  tone: 'good',
  sms: 'ifUnfetched',
  en: {
    title: 'Correction: Entered',
    body: '{{child}} entered school at {{time}}, {{gate}}, and is no longer marked absent.',
  },
  hi: {
    title: 'सुधार: स्कूल में प्रवेश',
    body: '{{child}} ने {{time}} पर स्कूल में प्रवेश किया, {{gate}}। अनुपस्थिति हटा दी गई है।',
  },
  bn: {
    title: 'সংশোধন: স্কুলে প্রবেশ',
    body: '{{child}} {{time}}-এ স্কুলে ঢুকেছে, {{gate}}। অনুপস্থিতি তুলে নেওয়া হয়েছে।',
  },
});

export const absenceCorrected = defineNotice({
  kind: 'absence_corrected',
  tone: 'good',
  sms: 'ifUnfetched',
  en: { title: CORRECTION.en, body: '{{child}} counts as present on {{date}}, not absent.' },
  hi: {
    title: CORRECTION.hi,
    body: '{{date}} को {{child}} की अनुपस्थिति हटाकर हाज़िरी दर्ज की गई है।',
  },
  bn: { title: CORRECTION.bn, body: '{{date}} তারিখে {{child}} অনুপস্থিত নয়, উপস্থিত হিসেবে গণ্য।' },
});
