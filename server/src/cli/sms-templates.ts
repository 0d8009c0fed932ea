// Each feature defines its texts as it loads.
import '../features';
import { smsTemplates } from '../platform/sms/template';

export function printSmsTemplates(): void {
  console.log(JSON.stringify(Object.fromEntries([...smsTemplates].sort()), null, 2));
}
