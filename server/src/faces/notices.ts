import { defineNotice } from '../platform/push/define-notice';

export const consentGiven = defineNotice({
  kind: 'face_consent_given',
  tone: 'info',
  sms: 'never',
  en: {
    title: 'Consent recorded',
    body: '{{person}} agreed to face attendance for {{child}}. You can withdraw this in the app.',
  },
  hi: {
    title: 'सहमति दर्ज हुई',
    body: '{{person}} ने {{child}} की चेहरे से हाज़िरी के लिए सहमति दी। आप इसे ऐप में वापस ले सकते हैं।',
  },
  bn: {
    title: 'সম্মতি নথিভুক্ত হয়েছে',
    body: '{{person}} {{child}}-এর মুখ দেখে হাজিরায় সম্মতি দিয়েছেন। আপনি অ্যাপে এটি ফিরিয়ে নিতে পারেন।',
  },
});

const withdrawal = {
  tone: 'info',
  sms: 'never',
  en: {
    title: 'Consent withdrawn',
    body: 'The face data of {{child}} was deleted. Attendance is now taken by hand.',
  },
  hi: {
    title: 'सहमति वापस ली गई',
    body: '{{child}} के चेहरे का डेटा मिटा दिया गया। अब हाज़िरी हाथ से ली जाएगी।',
  },
  bn: {
    title: 'সম্মতি ফিরিয়ে নেওয়া হয়েছে',
    body: '{{child}}-এর মুখের তথ্য মুছে ফেলা হয়েছে। এখন থেকে হাজিরা হাতে নেওয়া হবে।',
  },
} as const;

export const consentWithdrawn = defineNotice({ ...withdrawal, kind: 'face_consent_withdrawn' });
export const consentWithdrawnForStaff = defineNotice({
  ...withdrawal,
  kind: 'face_consent_withdrawn_staff',
});

export const thresholdRaised = defineNotice({
  kind: 'face_threshold_raised',
  tone: 'warning',
  sms: 'never',
  en: {
    title: 'Face matching is stricter',
    body: 'Some students look alike, so a match now needs a score of {{threshold}}. See Face matching.',
  },
  hi: {
    title: 'चेहरा मिलान सख़्त हुआ',
    body: 'कुछ विद्यार्थी एक जैसे दिखते हैं, इसलिए मिलान के लिए अब {{threshold}} का स्कोर चाहिए। चेहरा मिलान देखें।',
  },
  bn: {
    title: 'মুখ মেলানো আরও কড়া হয়েছে',
    body: 'কিছু শিক্ষার্থী দেখতে একরকম, তাই মিলের জন্য এখন {{threshold}} স্কোর লাগবে। মুখ মেলানো দেখুন।',
  },
});

export const twinsFound = defineNotice({
  kind: 'face_twins_found',
  tone: 'warning',
  sms: 'never',
  en: {
    title: 'Lookalikes found',
    body: 'Students whom the guard will now always pick by hand: {{count}}. See Face matching.',
  },
  hi: {
    title: 'हमशक्ल मिले',
    body: 'जिन विद्यार्थियों को गार्ड अब हमेशा हाथ से चुनेगा: {{count}}। चेहरा मिलान देखें।',
  },
  bn: {
    title: 'একরকম চেহারা পাওয়া গেছে',
    body: 'যাদের গার্ড এখন থেকে সবসময় হাতে বেছে নেবেন: {{count}}। মুখ মেলানো দেখুন।',
  },
});
