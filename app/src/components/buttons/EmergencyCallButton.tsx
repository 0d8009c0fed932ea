import { Phone } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { EMERGENCY_NUMBER, dial } from '../../services/device/dialler';
import { Button } from './Button';

export function EmergencyCallButton({ compact }: { compact?: boolean }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon={Phone}
      compact={compact}
      label={t('callEmergency', { number: EMERGENCY_NUMBER })}
      onPress={() => dial(EMERGENCY_NUMBER)}
    />
  );
}
