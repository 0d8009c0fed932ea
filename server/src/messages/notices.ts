import { defineNotice } from '../platform/push/define-notice';

// Without the words, which would show on a locked screen and outlive the reader's access.
export const newMessage = defineNotice({
  kind: 'message',
  tone: 'info',
  sms: 'never',
  en: { title: 'Message from {{sender}}', body: 'About {{child}}.' },
  hi: { title: '{{sender}} का संदेश', body: '{{child}} के बारे में।' },
  bn: { title: '{{sender}}-এর বার্তা', body: '{{child}} সম্পর্কে।' },
});
