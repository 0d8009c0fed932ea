import { defineNotice } from '../platform/push/define-notice';
import { defineSms } from '../platform/sms/template';

export const codeText = defineSms('pickup_code', {
  en: '{{code}} is your code to collect {{child}}, valid until {{until}}. Tell it only to the guard at the gate.',
  hi: '{{child}} को लेने के लिए आपका कोड {{code}} है, जो {{until}} बजे तक मान्य है। इसे केवल गेट पर गार्ड को बताएँ।',
  bn: '{{child}}-কে নেওয়ার জন্য আপনার কোড {{code}}, {{until}} পর্যন্ত বৈধ। এটি শুধু গেটের রক্ষীকে বলুন।',
});

export const readyForPickup = defineNotice({
  kind: 'pickup_released',
  tone: 'info',
  sms: 'never',
  en: {
    title: 'Ready for pickup',
    body: '{{child}} was released at {{time}}. Show your pickup code at the gate.',
  },
  hi: {
    title: 'पिकअप के लिए तैयार',
    body: '{{child}} की छुट्टी {{time}} बजे हुई। गेट पर अपना पिकअप कोड दिखाएँ।',
  },
  bn: {
    title: 'পিকআপের জন্য প্রস্তুত',
    body: '{{time}}-এ {{child}}-এর ছুটি হয়েছে। গেটে আপনার পিকআপ কোড দেখান।',
  },
});

export const releasedToGoHome = defineNotice({
  kind: 'released_to_go_home',
  tone: 'info',
  sms: 'never',
  en: { title: 'Released from class', body: '{{child}} was released at {{time}}.' },
  hi: { title: 'कक्षा से छुट्टी', body: '{{child}} की छुट्टी {{time}} बजे हुई।' },
  bn: { title: 'শ্রেণি থেকে ছুটি', body: '{{time}}-এ {{child}}-এর ছুটি হয়েছে।' },
});

export const releasedEarly = defineNotice({
  kind: 'pickup_released_early',
  tone: 'warning',
  sms: 'ifUnfetched',
  en: { title: 'Released early', body: 'The school released {{child}} early, at {{time}}.' },
  hi: { title: 'जल्दी छुट्टी', body: 'स्कूल ने {{child}} को {{time}} बजे जल्दी छुट्टी दी।' },
  bn: { title: 'আগে ছুটি', body: 'স্কুল {{child}}-কে আগেই, {{time}}-এ, ছুটি দিয়েছে।' },
});

export const collected = defineNotice({
  kind: 'handed_over',
  tone: 'good',
  sms: 'routine',
  en: {
    title: 'Picked up',
    body: '{{child}} left with {{person}} ({{relation}}) at {{time}}, {{gate}}.',
  },
  hi: {
    title: 'पिकअप हो गया',
    body: '{{child}} को {{time}} बजे {{gate}} पर {{person}} ({{relation}}) को सौंपा गया।',
  },
  bn: {
    title: 'পিকআপ হয়েছে',
    body: '{{time}}-এ {{gate}} থেকে {{child}}-কে নিয়ে গেছেন {{person}} ({{relation}})।',
  },
});

export const collectedOffline = defineNotice({
  kind: 'handed_over_offline',
  tone: 'good',
  sms: 'routine',
  en: {
    title: 'Picked up',
    body: '{{child}} left with {{person}} ({{relation}}) at {{time}}, {{gate}}. The gate was offline and checked an ID.',
  },
  hi: {
    title: 'पिकअप हो गया',
    body: '{{child}} को {{time}} बजे {{gate}} पर {{person}} ({{relation}}) को सौंपा गया। गेट ऑफ़लाइन था, इसलिए पहचान पत्र देखा गया।',
  },
  bn: {
    title: 'পিকআপ হয়েছে',
    body: '{{time}}-এ {{gate}} থেকে {{child}}-কে নিয়ে গেছেন {{person}} ({{relation}})। গেট অফলাইন ছিল, তাই পরিচয়পত্র দেখা হয়েছে।',
  },
});

export const handoverUndone = defineNotice({
  kind: 'handover_undone',
  tone: 'warning',
  sms: 'routine',
  en: {
    title: 'Correction',
    body: 'The pickup of {{child}} at {{time}} was withdrawn by the school. {{child}} is at school, waiting to be collected.',
  },
  hi: {
    title: 'सुधार',
    body: '{{time}} बजे दर्ज {{child}} का पिकअप स्कूल ने वापस लिया है। {{child}} स्कूल में है और पिकअप बाकी है।',
  },
  bn: {
    title: 'সংশোধন',
    body: '{{time}}-এ নথিভুক্ত {{child}}-এর পিকআপ স্কুল বাতিল করেছে। {{child}} স্কুলেই আছে, পিকআপের অপেক্ষায়।',
  },
});

export const pickupRefused = defineNotice({
  kind: 'pickup_refused',
  tone: 'danger',
  sms: 'ifUnfetched',
  en: {
    title: 'Pickup refused',
    body: 'Someone came for {{child}} as {{person}} at {{time}}, {{gate}}, and was turned away.',
  },
  hi: {
    title: 'पिकअप रोका गया',
    body: '{{time}} बजे {{gate}} पर कोई {{person}} के नाम से {{child}} को लेने आया और उसे लौटा दिया गया।',
  },
  bn: {
    title: 'পিকআপ আটকানো হয়েছে',
    body: '{{time}}-এ {{gate}}-এ কেউ {{person}} পরিচয়ে {{child}}-কে নিতে এসেছিলেন। তাঁকে ফিরিয়ে দেওয়া হয়েছে।',
  },
});

export const blockedPersonCame = defineNotice({
  kind: 'custody_stop',
  tone: 'danger',
  sms: 'ifUnfetched',
  en: {
    title: 'Custody block: go to {{gate}}',
    body: '{{person}}, who is blocked from {{child}}, came at {{time}}.',
  },
  hi: {
    title: 'कस्टडी रोक: {{gate}} पर जाएँ',
    body: '{{person}}, जिन पर {{child}} के लिए रोक है, {{time}} बजे आए।',
  },
  bn: {
    title: 'হেফাজত নিষেধ: {{gate}}-এ যান',
    body: '{{child}}-এর ক্ষেত্রে নিষিদ্ধ {{person}} {{time}}-এ এসেছেন।',
  },
});

export const leftUnverified = defineNotice({
  kind: 'exit_without_handover',
  tone: 'danger',
  sms: 'ifUnfetched',
  en: {
    title: 'Exit without a handover',
    body: '{{child}} was scanned out at {{time}} with no verified guardian.',
  },
  hi: {
    title: 'बिना सुपुर्दगी निकास',
    body: '{{child}} का निकास {{time}} बजे बिना सत्यापित अभिभावक के दर्ज हुआ।',
  },
  bn: {
    title: 'হস্তান্তর ছাড়া প্রস্থান',
    body: '{{time}}-এ যাচাই করা অভিভাবক ছাড়াই {{child}}-এর প্রস্থান নথিভুক্ত হয়েছে।',
  },
});

export const pickupIncident = defineNotice({
  kind: 'pickup_incident',
  tone: 'danger',
  sms: 'atOnce',
  en: {
    title: 'Pickup incident',
    body: '{{child}} was given to {{person}} at {{time}}, {{gate}}, while the gate was offline. The handover failed its check. Make sure the child is safe.',
  },
  hi: {
    title: 'पिकअप में गड़बड़ी',
    body: 'गेट ऑफ़लाइन होने पर {{child}} को {{time}} बजे {{gate}} पर {{person}} को सौंपा गया। यह सुपुर्दगी जाँच में सही नहीं निकली। बच्चे की सुरक्षा की पुष्टि करें।',
  },
  bn: {
    title: 'পিকআপে গোলমাল',
    body: 'গেট অফলাইন থাকাকালীন {{time}}-এ {{gate}}-এ {{child}}-কে {{person}}-এর হাতে দেওয়া হয়েছে। এই হস্তান্তর যাচাইয়ে মেলেনি। শিশুটি নিরাপদ কিনা নিশ্চিত করুন।',
  },
});

export const stillUncollected = defineNotice({
  kind: 'pickup_reminder',
  tone: 'warning',
  sms: 'ifUnfetched',
  en: {
    title: 'Waiting for pickup',
    body: '{{child}} has not been collected as of {{time}}. Please come, or call the school.',
  },
  hi: {
    title: 'पिकअप का इंतज़ार',
    body: '{{time}} बजे तक {{child}} को कोई लेने नहीं आया। कृपया आएँ या स्कूल को फ़ोन करें।',
  },
  bn: {
    title: 'পিকআপের অপেক্ষায়',
    body: '{{time}} পর্যন্ত {{child}}-কে কেউ নিতে আসেননি। অনুগ্রহ করে আসুন বা স্কুলে ফোন করুন।',
  },
});

export const uncollectedAtSchool = defineNotice({
  kind: 'uncollected',
  tone: 'danger',
  sms: 'ifUnfetched',
  en: {
    title: 'Not collected',
    body: 'Still at school after a reminder to the guardians: {{children}}.',
  },
  hi: { title: 'पिकअप नहीं हुआ', body: 'अभिभावकों को याद दिलाने के बाद भी स्कूल में: {{children}}।' },
  bn: { title: 'পিকআপ হয়নি', body: 'অভিভাবকদের মনে করানোর পরেও স্কুলে: {{children}}।' },
});

export const earlyPickupAsked = defineNotice({
  kind: 'early_pickup_asked',
  tone: 'warning',
  sms: 'never',
  en: { title: 'Early pickup request', body: 'A guardian asks to collect {{child}} at {{time}}.' },
  hi: { title: 'जल्दी पिकअप का अनुरोध', body: 'एक अभिभावक {{child}} को {{time}} बजे ले जाना चाहते हैं।' },
  bn: { title: 'আগে পিকআপের অনুরোধ', body: 'একজন অভিভাবক {{child}}-কে {{time}}-এ নিয়ে যেতে চান।' },
});

export const earlyPickupDeclined = defineNotice({
  kind: 'early_pickup_declined',
  tone: 'warning',
  sms: 'ifUnfetched',
  en: {
    title: 'Early pickup declined',
    body: 'The school cannot release {{child}} at {{time}}. Call the office.',
  },
  hi: {
    title: 'जल्दी पिकअप अस्वीकृत',
    body: 'स्कूल {{child}} को {{time}} बजे छुट्टी नहीं दे सकता। कार्यालय में फ़ोन करें।',
  },
  bn: {
    title: 'আগে পিকআপ মঞ্জুর হয়নি',
    body: 'স্কুল {{child}}-কে {{time}}-এ ছুটি দিতে পারছে না। অফিসে ফোন করুন।',
  },
});

export const exitWithdrawn = defineNotice({
  kind: 'exit_alert_withdrawn',
  tone: 'info',
  sms: 'ifUnfetched',
  en: {
    title: 'Correction',
    body: 'The alert that {{child}} left at {{time}} was a mistaken scan.',
  },
  hi: { title: 'सुधार', body: '{{time}} बजे {{child}} के निकास की चेतावनी गलत स्कैन से गई थी।' },
  bn: {
    title: 'সংশোধন',
    body: '{{time}}-এ {{child}}-এর প্রস্থানের অ্যালার্টটি ভুল স্ক্যান থেকে গিয়েছিল।',
  },
});
