import { ID_DOCUMENTS, type IdDocument } from '@school-safety/core/pickup';
import { useTranslation } from 'react-i18next';
import { Chips } from '../..';

interface IdCheckProps {
  value: IdDocument | undefined;
  onChange: (document: IdDocument) => void;
}

export function IdCheck({ value, onChange }: IdCheckProps) {
  const { t } = useTranslation('pickup');
  const options = ID_DOCUMENTS.map(document => ({ value: document, label: t(`id.${document}`) }));
  return (
    <Chips
      layout="segments"
      label={t('id.label')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
