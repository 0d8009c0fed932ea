import { typedPoint, type Point } from '@school-safety/core/geo';
import { MapPin } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks';
import { FormSheet, FormText } from '..';

interface TypedPinSheetProps {
  onPin: (place: Point) => void;
  onClose: () => void;
}

const schema = z.object({ place: typedPoint });

/** A pin without a tap on the map: for screen readers, and for a place that someone has sent. */
export function TypedPinSheet({ onPin, onClose }: TypedPinSheetProps) {
  const { t } = useTranslation('safety');
  const form = useSchemaForm(schema, { place: '' }, ({ place }) => {
    onPin(place);
    onClose();
  });
  return (
    <FormSheet
      title={t('map.typePin')}
      form={form}
      submitLabel={t('map.dropPin')}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="place"
        icon={MapPin}
        label={t('map.coordinates')}
        hint={t('map.coordinatesHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
