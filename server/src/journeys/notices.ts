import { defineNotice } from '../platform/push/define-notice';

// Never by SMS: the watchers are any numbers that the traveller typed.
export const shared = defineNotice({
  kind: 'journey_shared',
  tone: 'info',
  sms: 'never',
  en: { title: '{{name}} shared a journey', body: 'You can follow it until they arrive.' },
  hi: { title: '{{name}} ने यात्रा साझा की', body: 'उनके पहुँचने तक आप इसे देख सकते हैं।' },
  bn: { title: '{{name}} যাত্রা শেয়ার করেছেন', body: 'তিনি পৌঁছানো পর্যন্ত আপনি দেখতে পারবেন।' },
});

export const arrived = defineNotice({
  kind: 'journey_arrived',
  tone: 'good',
  sms: 'never',
  en: { title: '{{name}} ended the journey', body: 'Their location is no longer shared.' },
  hi: { title: '{{name}} ने यात्रा पूरी की', body: 'उनकी लोकेशन अब साझा नहीं हो रही।' },
  bn: { title: '{{name}} যাত্রা শেষ করেছেন', body: 'তাঁর লোকেশন আর শেয়ার হচ্ছে না।' },
});

export const checkAsked = defineNotice({
  kind: 'journey_check',
  tone: 'warning',
  sms: 'ifUnfetched',
  en: { title: 'Are you OK?', body: 'Answer in the app now, or an SOS will be sent.' },
  hi: { title: 'क्या आप ठीक हैं?', body: 'अभी ऐप में जवाब दें, नहीं तो SOS भेजा जाएगा।' },
  bn: { title: 'আপনি কি ঠিক আছেন?', body: 'এখনই অ্যাপে উত্তর দিন, না হলে SOS পাঠানো হবে।' },
});

export const escalated = defineNotice({
  kind: 'journey_escalated',
  tone: 'danger',
  sms: 'ifUnfetched',
  en: { title: 'An SOS was sent for you', body: 'If you are safe, close it in the app.' },
  hi: { title: 'आपके लिए SOS भेजा गया', body: 'सुरक्षित हों तो इसे ऐप में बंद करें।' },
  bn: { title: 'আপনার জন্য SOS পাঠানো হয়েছে', body: 'নিরাপদ থাকলে অ্যাপে এটি বন্ধ করুন।' },
});
