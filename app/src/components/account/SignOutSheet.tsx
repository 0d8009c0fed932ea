import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../redux/hooks';
import { signOut } from '../../services/auth/session';
import { ConfirmSheet, SwitchRow } from '..';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const [everywhere, setEverywhere] = useState(false);
  return (
    <ConfirmSheet
      danger
      title={t('settings.signOutTitle')}
      message={t('settings.signOutMessage')}
      confirmLabel={t('settings.signOut')}
      onConfirm={() => dispatch(signOut({ everywhere }))}
      onClose={onClose}
    >
      <SwitchRow title={t('settings.everywhere')} value={everywhere} onChange={setEverywhere} />
    </ConfirmSheet>
  );
}
