import type { Alert } from '@school-safety/core/alerts';
import { Navigation, Phone } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { dial } from '../../services/device/dialler';
import { openInMaps } from '../../services/device/hand-offs';
import { Banner, Button, Row } from '..';
import { FixAge } from '../map/FixAge';
import { MapPanel } from '../map/MapPanel';
import { subjectOf } from './alert-words';

/** Where the person behind an open alert is, and the ways to reach them. */
export function AlertPlace({ alert }: { alert: Alert }) {
  const { t } = useTranslation('safety');
  const { location, phone, role } = alert;
  const label = role === 'owner' ? t('map.you') : subjectOf(alert);
  return (
    <>
      {location ? (
        <>
          <MapPanel
            focus={[location]}
            pins={[{ id: 'person', kind: 'personInDanger', place: location, label }]}
          />
          <FixAge fix={location} />
        </>
      ) : (
        <Banner tone="warning" message={t('alert.noLocation')} />
      )}
      {role !== 'owner' && (
        <Row wrap>
          {location && (
            <Button
              compact
              variant="secondary"
              icon={Navigation}
              label={t('map.openInMaps')}
              onPress={() => openInMaps(location)}
            />
          )}
          {!!phone && (
            <Button
              compact
              variant="secondary"
              icon={Phone}
              label={t('call')}
              onPress={() => dial(phone)}
            />
          )}
        </Row>
      )}
    </>
  );
}
