import { defineNotice } from '../platform/push/define-notice';

export const deletionRequested = defineNotice({
  kind: 'deletion_requested',
  tone: 'warning',
  sms: 'atOnce',
  en: {
    title: 'Deletion requested',
    body: 'Your School Safety account and data will be erased in 7 days. Until then you can cancel in Settings.',
  },
  hi: {
    title: 'डेटा मिटाने का अनुरोध',
    body: 'आपका School Safety खाता और डेटा 7 दिन में मिटा दिया जाएगा। तब तक आप सेटिंग्स में इसे रद्द कर सकते हैं।',
  },
  bn: {
    title: 'তথ্য মোছার অনুরোধ',
    body: 'আপনার School Safety অ্যাকাউন্ট ও তথ্য 7 দিন পরে মুছে যাবে। তার আগে সেটিংসে গিয়ে বাতিল করতে পারেন।',
  },
});

export const lastGuardianLeaving = defineNotice({
  kind: 'last_guardian_leaving',
  tone: 'danger',
  sms: 'ifUnfetched',
  en: {
    title: 'No guardian left',
    body: 'The only guardian of {{child}} has asked for their data to be erased. Record another guardian, or nobody will be told about this child.',
  },
  hi: {
    title: 'कोई अभिभावक नहीं बचेगा',
    body: '{{child}} के एकमात्र अभिभावक ने अपना डेटा मिटाने को कहा है। दूसरा अभिभावक दर्ज करें, वरना इस बच्चे की सूचना किसी को नहीं जाएगी।',
  },
  bn: {
    title: 'কোনো অভিভাবক থাকবেন না',
    body: '{{child}}-এর একমাত্র অভিভাবক তাঁর তথ্য মুছতে বলেছেন। অন্য অভিভাবক নথিভুক্ত করুন, নইলে এই শিশুর খবর কেউ পাবেন না।',
  },
});

export const contactErased = defineNotice({
  kind: 'contact_erased',
  tone: 'warning',
  sms: 'ifUnfetched',
  en: {
    title: 'Trusted contact removed',
    body: '{{name}} had their data erased, and will no longer get your SOS.',
  },
  hi: {
    title: 'भरोसेमंद संपर्क हटा',
    body: '{{name}} ने अपना डेटा मिटवा दिया है, अब उन्हें आपका SOS नहीं मिलेगा।',
  },
  bn: {
    title: 'বিশ্বস্ত পরিচিতি সরানো হয়েছে',
    body: '{{name}} তাঁর তথ্য মুছিয়েছেন, তিনি আর আপনার SOS পাবেন না।',
  },
});

export const accessHeld = defineNotice({
  kind: 'access_held',
  tone: 'warning',
  sms: 'never',
  en: {
    title: 'Ask the school to confirm your number',
    body: 'This number has not used the app for 90 days. To keep children safe, the school office must confirm it before you see any school details.',
  },
  hi: {
    title: 'स्कूल से अपने नंबर की पुष्टि कराएँ',
    body: 'इस नंबर से 90 दिन से ऐप नहीं चला। बच्चों की सुरक्षा के लिए, स्कूल की कोई जानकारी दिखने से पहले कार्यालय को इसकी पुष्टि करनी होगी।',
  },
  bn: {
    title: 'স্কুলকে দিয়ে নম্বর নিশ্চিত করান',
    body: 'এই নম্বর থেকে 90 দিন অ্যাপ ব্যবহার হয়নি। শিশুদের নিরাপত্তার জন্য, স্কুলের কোনো তথ্য দেখার আগে অফিসকে এটি নিশ্চিত করতে হবে।',
  },
});

export const numberHeld = defineNotice({
  kind: 'number_held',
  tone: 'warning',
  sms: 'ifUnfetched',
  en: {
    title: 'Confirm a number',
    body: 'A number on the record of {{child}} signed in after 90 days unused, and may have a new owner. It has no access until you confirm it.',
  },
  hi: {
    title: 'नंबर की पुष्टि करें',
    body: '{{child}} के रिकॉर्ड के एक नंबर ने 90 दिन बाद साइन इन किया है, और वह किसी और का हो सकता है। आपकी पुष्टि तक उसकी पहुँच बंद है।',
  },
  bn: {
    title: 'নম্বর নিশ্চিত করুন',
    body: '{{child}}-এর রেকর্ডের একটি নম্বর 90 দিন পরে সাইন ইন করেছে, সেটি অন্য কারও হতে পারে। আপনি নিশ্চিত না করা পর্যন্ত তার অধিকার বন্ধ।',
  },
});
