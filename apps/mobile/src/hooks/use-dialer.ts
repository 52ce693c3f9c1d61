import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '@/lib/format';
import { useDependencies } from './use-services';

interface Dialer {
  openDialer: (phone: string) => void;
  /** Set when the device has no phone app. It includes the number. */
  errorMessage: string | null;
}

export function useDialer(): Dialer {
  const { t } = useTranslation();
  const { linking } = useDependencies();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function openDialer(phone: string): void {
    setErrorMessage(null);
    linking
      .openDialer(phone)
      .catch(() => setErrorMessage(t('errors.dialerUnavailable', { phone: formatPhone(phone) })));
  }

  return { openDialer, errorMessage };
}
