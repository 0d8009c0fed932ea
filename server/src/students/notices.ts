import type { Language } from '@school-safety/core/common';
import type { WayHome } from '@school-safety/core/students';
import { defineNotice } from '../platform/push/define-notice';

export const WAYS_IN_WORDS: Record<Language, Record<WayHome, string>> = {
  en: { guardian: 'only with a verified guardian', bus: 'by bus', alone: 'alone' },
  hi: { guardian: 'केवल सत्यापित अभिभावक के साथ', bus: 'बस से', alone: 'अकेले' },
  bn: { guardian: 'শুধু যাচাই করা অভিভাবকের সঙ্গে', bus: 'বাসে', alone: 'একা' },
};

export const wayHomeChanged = defineNotice({
  kind: 'way_home_changed',
  tone: 'warning',
  sms: 'ifUnfetched',
  en: {
    title: 'Way home changed',
    body: '{{child}} now goes home {{way}}. If this is wrong, call the school.',
  },
  hi: {
    title: 'घर जाने का तरीका बदला',
    body: '{{child}} को अब {{way}} घर भेजा जाएगा। यदि यह गलत है तो स्कूल को फ़ोन करें।',
  },
  bn: {
    title: 'বাড়ি ফেরার উপায় বদলেছে',
    body: '{{child}} এখন থেকে {{way}} বাড়ি ফিরবে। এটি ভুল হলে স্কুলে ফোন করুন।',
  },
});
