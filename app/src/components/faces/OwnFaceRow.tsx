import { useNavigation } from '@react-navigation/native';
import { ScanFace } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '..';
import { useGetOwnFaceQuery } from '../../services/faces/faces-api';

/** Whoever has a stored face can reach it, even after their last child has left their list. */
export function OwnFaceRow() {
  const { t } = useTranslation('faces');
  const { navigate } = useNavigation();
  return useGetOwnFaceQuery().data?.template ? (
    <ListRow icon={ScanFace} title={t('own.title')} onPress={() => navigate('OwnFace')} />
  ) : null;
}
