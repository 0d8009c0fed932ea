import { isCurrentFix, type PersonalAlertKind } from '@school-safety/core/alerts';
import { DEFAULT_TIME_ZONE, clockTimeOf, dayOf, type Language } from '@school-safety/core/common';
import { mapLinkOf, type Fix } from '@school-safety/core/geo';
import { defineNotice } from '../platform/push/define-notice';
import { fill } from '../platform/sms/template';

const MAX_NAME_IN_TEXT = 30;

/** Anyone can text a stranger this name, so it is kept too short and plain to carry a link. */
export function nameInText({ name, phone }: { name: string | null; phone: string | null }): string {
  const plain = (name ?? '').replace(/[^\p{L}\p{M}'-]+/gu, ' ').trim();
  return [...plain].slice(0, MAX_NAME_IN_TEXT).join('') || (phone ?? '');
}

const PLACE: Record<Language, { current: string; old: string; none: string }> = {
  en: {
    current: 'Location: {{link}}',
    old: 'Last known location ({{when}} IST): {{link}}',
    none: 'No location is known.',
  },
  hi: {
    current: 'लोकेशन: {{link}}',
    old: 'आखिरी ज्ञात लोकेशन ({{when}} IST): {{link}}',
    none: 'लोकेशन पता नहीं है।',
  },
  bn: {
    current: 'লোকেশন: {{link}}',
    old: 'শেষ জানা লোকেশন ({{when}} IST): {{link}}',
    none: 'লোকেশন জানা নেই।',
  },
};

export function placeInText(fix: Fix | null, now: Date, language: Language): string {
  const wording = PLACE[language];
  if (!fix) {
    return wording.none;
  }
  const when = `${dayOf(fix.at, DEFAULT_TIME_ZONE)} ${clockTimeOf(fix.at, DEFAULT_TIME_ZONE)}`;
  const template = isCurrentFix(fix, now) ? wording.current : wording.old;
  return fill(template, { when, link: mapLinkOf(fix) });
}

// Only the texts hold the place: a stored notice would show it after the alert has closed.
const sos = defineNotice({
  kind: 'sos',
  tone: 'danger',
  sms: 'atOnce',
  en: {
    title: 'SOS from {{name}}',
    body: '{{name}} needs help. Open the alert to see where.',
    sms: 'SOS: {{name}} ({{phone}}) needs help. {{place}}',
  },
  hi: {
    title: '{{name}} का SOS',
    body: '{{name}} को मदद चाहिए। जगह देखने के लिए अलर्ट खोलें।',
    sms: 'SOS: {{name}} ({{phone}}) को मदद चाहिए। {{place}}',
  },
  bn: {
    title: '{{name}}-এর SOS',
    body: '{{name}}-এর সাহায্য দরকার। জায়গা দেখতে অ্যালার্ট খুলুন।',
    sms: 'SOS: {{name}} ({{phone}})-এর সাহায্য দরকার। {{place}}',
  },
});

const journey = defineNotice({
  kind: 'journey_sos',
  tone: 'danger',
  sms: 'atOnce',
  en: {
    title: 'SOS for {{name}}',
    body: '{{name}} did not answer a safety check on a journey.',
    sms: 'SOS: {{name}} ({{phone}}) did not answer a safety check on a journey. {{place}}',
  },
  hi: {
    title: '{{name}} के लिए SOS',
    body: '{{name}} ने यात्रा के दौरान सुरक्षा जाँच का जवाब नहीं दिया।',
    sms: 'SOS: {{name}} ({{phone}}) ने यात्रा के दौरान सुरक्षा जाँच का जवाब नहीं दिया। {{place}}',
  },
  bn: {
    title: '{{name}}-এর জন্য SOS',
    body: '{{name}} যাত্রার সময় নিরাপত্তা যাচাইয়ের উত্তর দেননি।',
    sms: 'SOS: {{name}} ({{phone}}) যাত্রার সময় নিরাপত্তা যাচাইয়ের উত্তর দেননি। {{place}}',
  },
});

const panic = defineNotice({
  kind: 'panic',
  tone: 'danger',
  sms: 'atOnce',
  en: {
    title: 'Panic alert from {{name}}',
    body: '{{name}} needs help from the school now.',
    sms: 'Panic alert: {{name}} ({{phone}}) needs help from the school now. {{place}}',
  },
  hi: {
    title: '{{name}} का पैनिक अलर्ट',
    body: '{{name}} को अभी स्कूल की मदद चाहिए।',
    sms: 'पैनिक अलर्ट: {{name}} ({{phone}}) को अभी स्कूल की मदद चाहिए। {{place}}',
  },
  bn: {
    title: '{{name}}-এর প্যানিক অ্যালার্ট',
    body: '{{name}}-এর এখনই স্কুলের সাহায্য দরকার।',
    sms: 'প্যানিক অ্যালার্ট: {{name}} ({{phone}})-এর এখনই স্কুলের সাহায্য দরকার। {{place}}',
  },
});

export const raised: Record<PersonalAlertKind, typeof sos> = { sos, journey, panic };

export const located = defineNotice({
  kind: 'alert_located',
  tone: 'danger',
  sms: 'atOnce',
  en: {
    title: 'Location of {{name}} found',
    body: 'Open the alert to see where.',
    sms: '{{name}} still needs help. {{place}}',
  },
  hi: {
    title: '{{name}} की लोकेशन मिल गई',
    body: 'जगह देखने के लिए अलर्ट खोलें।',
    sms: '{{name}} को अब भी मदद चाहिए। {{place}}',
  },
  bn: {
    title: '{{name}}-এর লোকেশন পাওয়া গেছে',
    body: 'জায়গা দেখতে অ্যালার্ট খুলুন।',
    sms: '{{name}}-এর এখনও সাহায্য দরকার। {{place}}',
  },
});

export const helpWanted = defineNotice({
  kind: 'help_wanted',
  tone: 'danger',
  sms: 'atOnce',
  en: {
    title: 'Someone nearby needs help',
    body: 'About {{metres}} m from you. Accept or decline in the app.',
  },
  hi: {
    title: 'पास में किसी को मदद चाहिए',
    body: 'आपसे लगभग {{metres}} मीटर दूर। ऐप में स्वीकार या मना करें।',
  },
  bn: {
    title: 'কাছে কারও সাহায্য দরকার',
    body: 'আপনার থেকে প্রায় {{metres}} মিটার দূরে। অ্যাপে গ্রহণ বা প্রত্যাখ্যান করুন।',
  },
});

export const safeAgain = defineNotice({
  kind: 'alert_safe',
  tone: 'good',
  sms: 'ifUnfetched',
  en: { title: '{{name}} is safe', body: 'They closed their alert.' },
  hi: { title: '{{name}} सुरक्षित हैं', body: 'उन्होंने अपना अलर्ट बंद कर दिया।' },
  bn: { title: '{{name}} নিরাপদ আছেন', body: 'তিনি অ্যালার্ট বন্ধ করেছেন।' },
});

export const helpNotNeeded = defineNotice({
  kind: 'alert_closed',
  tone: 'info',
  sms: 'ifUnfetched',
  en: { title: 'Alert closed', body: 'Your help is no longer needed.' },
  hi: { title: 'अलर्ट बंद हुआ', body: 'अब आपकी मदद की ज़रूरत नहीं है।' },
  bn: { title: 'অ্যালার্ট বন্ধ হয়েছে', body: 'আপনার সাহায্যের আর দরকার নেই।' },
});

export const resolvedBySchool = defineNotice({
  kind: 'alert_resolved',
  tone: 'info',
  sms: 'never',
  en: { title: 'The school closed your alert', body: 'If you still need help, send another.' },
  hi: { title: 'स्कूल ने आपका अलर्ट बंद किया', body: 'अब भी मदद चाहिए तो दोबारा भेजें।' },
  bn: { title: 'স্কুল আপনার অ্যালার্ট বন্ধ করেছে', body: 'এখনও সাহায্য লাগলে আবার পাঠান।' },
});
